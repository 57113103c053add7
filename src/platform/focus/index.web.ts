import { useLayoutEffect, useRef } from 'react';

let front: HTMLElement | null = null;

function isFocusLost(): boolean {
  const focused = document.activeElement;
  return focused === null || focused === document.body || focused.closest('[inert]') !== null;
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

/** A tab that was left stays in the page, behind the one in front, where the Tab key would still find it. */
export function useScreenFocus(screenId: string, isInFront: boolean): void {
  const lastFocused = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    const screen = document.getElementById(screenId);
    if (screen === null) return undefined;
    screen.inert = !isInFront;
    if (!isInFront) return undefined;
    front = screen;
    rescueFocus(lastFocused.current);
    const remember = ({ target }: FocusEvent): void => {
      lastFocused.current = target as HTMLElement;
    };
    screen.addEventListener('focusin', remember);
    return () => screen.removeEventListener('focusin', remember);
  }, [screenId, isInFront]);
}
