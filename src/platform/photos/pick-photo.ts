import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { bytesAt, discard } from './index';

const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 0.7;

export type PhotoSource = 'camera' | 'library';

/** Only the pixels are encoded again, so no location or other metadata comes along. A small photo stays small. */
async function toSmallJpeg(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: MAX_SIDE_PIXELS, maxHeight: MAX_SIDE_PIXELS });
  try {
    const image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return await bytesAt(jpeg.uri).finally(() => discard(jpeg.uri));
  } finally {
    context.release();
  }
}

/** The library opens in the system's own picker, which needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<Uint8Array | 'cancelled' | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const photo = (await launch({ mediaTypes: ['images'] })).assets?.[0];
  // The picker hands over a full-size copy, which still has its location.
  return photo ? toSmallJpeg(photo.uri).finally(() => discard(photo.uri)) : 'cancelled';
}
