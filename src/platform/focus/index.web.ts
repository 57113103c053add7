import { useLayoutEffect, useRef } from 'react';

let front: HTMLElement | null = null;

function isFocusLost(): boolean {
  const focused = document.activeElement;
  return focused === null || focused === document.body || focused.closest('[aria-hidden=true]') !== null;
}

function focusStart(screen: HTMLElement): void {
  const start = screen.querySelector('h1') ?? screen;
  start.tabIndex = -1;
  start.focus({ preventScroll: true });
}

/** Waits a frame, so that a field that asks for the focus gets it first. */
export function rescueFocus(preferred?: HTMLElement | null): void {
  // A page that has only just loaded starts from its top anyway.
  if (!navigator.userActivation.hasBeenActive) return;
  requestAnimationFrame(() => {
    if (isFocusLost()) preferred?.focus({ preventScroll: true });
    if (isFocusLost() && front) focusStart(front);
  });
}

/** A covered part stays in the page, where the Tab key would still find it. */
export function useCovered(id: string, isCovered: boolean): void {
  useLayoutEffect(() => {
    const part = document.getElementById(id);
    // Unlike `inert`, this also keeps its styles and layout for its return.
    if (part) part.style.contentVisibility = isCovered ? 'hidden' : '';
  }, [id, isCovered]);
}

export function useScreenFocus(screenId: string, isInFront: boolean): void {
  const lastFocused = useRef<HTMLElement>(null);
  useCovered(screenId, !isInFront);
  useLayoutEffect(() => {
    const screen = document.getElementById(screenId);
    if (screen === null || !isInFront) return undefined;
    front = screen;
    rescueFocus(lastFocused.current);
    const remember = ({ target }: FocusEvent): void => {
      lastFocused.current = target as HTMLElement;
    };
    screen.addEventListener('focusin', remember);
    return () => screen.removeEventListener('focusin', remember);
  }, [screenId, isInFront]);
}
