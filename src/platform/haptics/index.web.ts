/** Browsers refuse to vibrate until the page has been tapped, and a link can lead straight to the scanner. */
export function hapticTick(): void {}
