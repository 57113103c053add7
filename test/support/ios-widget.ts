import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { OFFLINE_ENVIRONMENT } from '../../tools/web/project';

export const EXPO_WIDGETS = resolve('node_modules/expo-widgets');

/** The script that the widget extension runs, built as Xcode builds it. */
function runtimeSource() {
  const { version } = JSON.parse(readFileSync(`${EXPO_WIDGETS}/package.json`, 'utf8'));
  const bundle = resolve(`node_modules/.cache/widgets/runtime-${version}.js`);
  if (!existsSync(bundle)) {
    execFileSync(
      process.execPath,
      [`${EXPO_WIDGETS}/scripts/build-bundle.mjs`, resolve('.'), 'ios', bundle],
      {
        env: { ...OFFLINE_ENVIRONMENT, NODE_ENV: 'production' },
      },
    );
  }
  return readFileSync(bundle, 'utf8');
}

let runtime;

/** Runs a layout as the extension does. `nowMs` is the phone's clock, and `timestamp` the entry's time. */
export function renderIosLayout(layout, props, { nowMs = Date.now(), ...environment }) {
  if (!runtime) runInContext(runtimeSource(), (runtime = createContext({})));
  const call = `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify({ colorScheme: 'light', timestamp: nowMs, ...environment })})`;
  return JSON.parse(
    runInContext(
      `Date.now = () => ${nowMs}; __expoWidgetLayout = (${layout}); JSON.stringify(${call})`,
      runtime,
    ),
  );
}

/** Every node of a widget's tree, iOS or Android, in reading order. */
export function nodesOf(tree) {
  return tree ? [tree, ...[tree.children ?? tree.props.children].flat(Infinity).flatMap(nodesOf)] : [];
}

export const textsOf = (tree) => nodesOf(tree).flatMap(({ props }) => props.text ?? []);

export const modifierOf = (node, type) => node.props.modifiers?.find(({ $type }) => $type === type);
