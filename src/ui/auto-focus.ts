import { createContext, use, useEffect, type RefObject } from 'react';

/** False inside a sheet until it is on screen. Android raises no keyboard for a field focused before that. */
export const ShownContext = createContext(true);

export interface Focusable {
  focus(): void;
}

export function useAutoFocus(field: RefObject<Focusable | null>, wanted: boolean | undefined): void {
  const shown = use(ShownContext);
  useEffect(() => {
    if (wanted && shown) field.current?.focus();
  }, [field, wanted, shown]);
}
