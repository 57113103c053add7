import { useSyncExternalStore } from 'react';

const USUAL_FONT_PX = 16;

const measure = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX;

let zoom: number | undefined;

/** No event tells of a new font size, but a box of one rem changes with it. */
function subscribe(onChange: () => void): () => void {
  const probe = document.body.appendChild(document.createElement('div'));
  Object.assign(probe.style, { position: 'fixed', width: '1rem' });
  const observer = new ResizeObserver(() => {
    zoom = measure();
    onChange();
  });
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
}

/** The browser's font size setting, which sizes given in pixels would ignore. */
export function useTextZoom(): number {
  return useSyncExternalStore(subscribe, () => (zoom ??= measure()));
}
