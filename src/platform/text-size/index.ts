/** What the app must multiply its text sizes by. A phone enlarges text by itself. */
export function useTextZoom(): number {
  return 1;
}
