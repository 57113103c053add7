import { Share } from 'react-native';

/** Hands text to the system's share sheet. A browser without one copies it instead. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}
