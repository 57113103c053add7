import type { BarcodeType } from 'expo-camera';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

export const BARCODE_TYPES: BarcodeType[] = ['ean13', 'ean8', 'upc_a', 'upc_e'];

// Always the same function, or the library would start its decoder afresh.
const locateFile = (): string => wasmUrl;

/** Without a global BarcodeDetector, expo-camera would fetch a decoder from a CDN. */
export async function loadDecoder(): Promise<void> {
  const { BarcodeDetector, prepareZXingModule, purgeZXingModule } = await import('barcode-detector/ponyfill');
  try {
    await prepareZXingModule({ overrides: { locateFile }, fireImmediately: true });
  } catch (error) {
    // The library would keep the failure for every later try.
    purgeZXingModule();
    throw error;
  }
  Object.assign(globalThis, { BarcodeDetector });
}

/** A page cannot open the browser's settings. */
export async function openCameraSettings(): Promise<boolean> {
  return false;
}

// expo-camera never stops a stream that arrives after its view is gone, which leaves the camera's light on.
// It does not hand its streams out either, so they are caught as they are opened.
const streams: MediaStream[] = [];
let isHeld = false;

function stopStreams(): void {
  for (const stream of streams.splice(0)) stream.getTracks().forEach((track) => track.stop());
}

const { mediaDevices } = navigator;
const openStream = mediaDevices.getUserMedia.bind(mediaDevices);
mediaDevices.getUserMedia = async (constraints) => {
  const stream = await openStream(constraints);
  streams.push(stream);
  if (!isHeld) stopStreams();
  return stream;
};

export function holdCamera(): () => void {
  isHeld = true;
  return () => {
    isHeld = false;
    stopStreams();
  };
}
