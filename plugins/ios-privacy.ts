import type { ExpoConfig } from 'expo/config';

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>;

const uses = (
  category: string,
  ...reasons: string[]
): NonNullable<PrivacyManifest['NSPrivacyAccessedAPITypes']>[number] => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

/** No tracking and no collection. Apple also wants a reason for each of some ordinary system calls. */
export const PRIVACY_MANIFEST: PrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: [
    // The app's own settings, and the snapshot that it shares with its widgets.
    uses('UserDefaults', 'CA92.1', '1C8F.1'),
    // The app's own files, and files that the user picked.
    uses('FileTimestamp', 'C617.1', '3B52.1'),
    // Whether there is room to write.
    uses('DiskSpace', 'E174.1'),
    // Timers.
    uses('SystemBootTime', '35F9.1'),
  ],
};
