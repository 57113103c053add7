import type { ComponentType } from 'react';
import type { ScreenProps, SectionParams, StackParams } from '@/components/navigation/routes';
import { lazyPart, type LazyPart } from '@/ui/lazy-part';

type ScreenName = Exclude<keyof (StackParams & SectionParams), 'Tabs'>;

export interface Route {
  readonly name: ScreenName;
  /** Its link, without the leading slash. */
  readonly path: string;
  readonly screen: LazyPart<object>;
}

/** A screen whose code loads after the Day screen is up. */
export function route<Name extends ScreenName>(
  name: Name,
  path: string,
  load: () => Promise<ComponentType<ScreenProps<Name>>>,
): Route {
  return { name, path, screen: lazyPart(load) as LazyPart<object> };
}
