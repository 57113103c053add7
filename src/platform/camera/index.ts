import type { BarcodeType } from 'expo-camera';
import { Linking, Platform } from 'react-native';

// iOS reads UPC-A as EAN-13. Asked for both, it reports each frame twice, which would pass for two frames.
export const BARCODE_TYPES: BarcodeType[] =
  Platform.OS === 'ios' ? ['ean13', 'ean8', 'upc_e'] : ['ean13', 'ean8', 'upc_a', 'upc_e'];

/** A phone's decoder is part of the camera. */
export async function loadDecoder(): Promise<void> {}

/** False where an app cannot open them. */
export async function openCameraSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}

/** Marks the camera as in use, and gives the way to release it. On a phone its view sees to that. */
export function holdCamera(): () => void {
  return () => {};
}
