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
