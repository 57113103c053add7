import { Directory, Paths } from 'expo-file-system';
import type { ClaimListener, DeviceClaim } from '@/store/ports';
import { filesIn } from '../files';
import { phoneDatabases } from '../sql/phone-databases';

/** Folders of the cache: the share sheet's is this app's own, and Expo's modules name the others. */
const TEMPORARY_FOLDERS = ['Shared', 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Camera'];

async function clearTemporaryFiles(): Promise<void> {
  for (const name of TEMPORARY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** A phone runs the app once, so the claim is always granted. */
export function claimDevice({ onGranted }: ClaimListener): DeviceClaim {
  onGranted({
    databases: phoneDatabases(),
    photos: filesIn('photos'),
    damaged: filesIn('damaged'),
    clearTemporaryFiles,
  });
  return { takeOver() {}, release() {} };
}
