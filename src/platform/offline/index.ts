/** A phone has the whole app already, and its store brings the updates. */
export async function keepAppOffline(_onUpdateReady: (restart: () => void) => void): Promise<void> {}
