import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { LINK_SCHEME } from '../../../widgets/identity';
import { SECTION_ROUTES, STACK_ROUTES } from '../routes/all';
import type { Route } from '../routes/route';

const pathsOf = (routes: readonly Route[]): Record<string, string> =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

const TODAY = { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Day' }] } }] };

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [`${LINK_SCHEME}://`],
  config: {
    // A screen opened by a link has the tabs beneath it, so Back leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Day: 'day/:day?', ...pathsOf(SECTION_ROUTES) } },
      ...pathsOf(STACK_ROUTES),
    },
  } as LinkingOptions<ParamListBase>['config'],
  getStateFromPath(path, config) {
    try {
      return getStateFromPath(path, config) ?? TODAY;
    } catch {
      // Broken percent-escapes throw.
      return TODAY;
    }
  },
  getPathFromState(state, config) {
    const path = getPathFromState(state, config);
    return path === '/day' ? '/' : path;
  },
};
