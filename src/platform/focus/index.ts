// A phone's own navigation and modals move the focus, and keep it out of covered screens.

/** Keeps the keyboard's focus out of a part while a screen lies over it. */
export function useCovered(_id: string, _isCovered: boolean): void {}

/** Keeps the keyboard's focus in a screen while it is in front, and out of it while it is not. */
export function useScreenFocus(_screenId: string, _isInFront: boolean): void {}

/** Finds the focus a place when whatever had it is gone. */
export function rescueFocus(): void {}
