// Browsers offer none on a page that is not secure, and some not in a private window.
const workers: ServiceWorkerContainer | undefined = __DEV__ ? undefined : navigator.serviceWorker;

// When a new version takes over, the old one's files go, so every tab of it starts again.
let controller = workers?.controller;
workers?.addEventListener('controllerchange', () => {
  if (controller) location.reload();
  controller = workers.controller;
});

/** Stores the app's files in the browser, and says when a newer version has been stored too. */
export async function keepAppOffline(onUpdateReady: (restart: () => void) => void): Promise<void> {
  if (!workers) return;
  await workers.register('/service-worker.js');
  const registration = await workers.ready;
  const offerUpdate = (): void => {
    const { waiting } = registration;
    if (waiting) onUpdateReady(() => waiting.postMessage('takeOver'));
  };
  const watchDownload = (): void => registration.installing?.addEventListener('statechange', offerUpdate);
  registration.onupdatefound = watchDownload;
  watchDownload();
  offerUpdate();
}
