/** The time starts again with each press of Tab, and does not end while the keyboard's focus is on a message. */
export function afterReadingTime(usualMs: number, onOver: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function start(): void {
    clearTimeout(timer);
    timer = setTimeout(
      () => (document.querySelector('[role=status] :focus-visible') ? start() : onOver()),
      usualMs,
    );
  }
  function onKey({ key }: KeyboardEvent): void {
    if (key === 'Tab') start();
  }
  start();
  document.addEventListener('keydown', onKey, true);
  return () => {
    clearTimeout(timer);
    document.removeEventListener('keydown', onKey, true);
  };
}
