import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

export type LazyPart<Props> = ComponentType<Props> & { preload(): Promise<unknown> };

/**
 * A part whose code loads when it is first shown, or earlier through `preload`.
 * React.lazy would do, but Suspense holds a result back for 300 ms once it has shown its fallback.
 */
export function lazyPart<Props extends object>(load: () => Promise<ComponentType<Props>>): LazyPart<Props> {
  let Loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<ComponentType<Props>> => (Loaded ??= await load());

  function Lazy(props: Props): ReactNode {
    const [{ Part, error }, setState] = useState<{ Part?: ComponentType<Props>; error?: unknown }>({
      Part: Loaded,
    });
    useEffect(() => {
      if (Part) return;
      preload().then(
        (loaded) => setState({ Part: loaded }),
        (failure: unknown) => setState({ error: failure }),
      );
    }, [Part]);
    if (error) throw error;
    return Part ? <Part {...props} /> : null;
  }

  return Object.assign(Lazy, { preload });
}
