import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { writeFiles } from './project-files';

/** Development builds keep the permission, since they load their code from a computer. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

// Once a rule includes something, everything else stays out. Android stops backing up an app that passes
// 25 MB, so photos go along only in a direct transfer to a new phone.
const IN_CLOUD = ['databases/diary.sqlite', 'databases/diary.sqlite-journal'];
const IN_TRANSFER = [...IN_CLOUD, 'photos'];

const include = (paths: readonly string[], condition: string = ''): string =>
  paths.map((path) => `<include domain="file" path="${path}" ${condition}/>`).join('\n    ');

const RULES_FROM_ANDROID_12 = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    ${include(IN_CLOUD)}
  </cloud-backup>
  <device-transfer>
    ${include(IN_TRANSFER)}
  </device-transfer>
</data-extraction-rules>
`;

const RULES_BEFORE_ANDROID_12 = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
    ${include(IN_CLOUD, 'requireFlags="clientSideEncryption"')}
    ${include(IN_TRANSFER, 'requireFlags="deviceToDeviceTransfer"')}
</full-backup-content>
`;

const withNoNetworkAndBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    writeFiles(mod.modRequest.platformProjectRoot, {
      'app/src/release/AndroidManifest.xml': RELEASE_MANIFEST,
      'app/src/main/res/xml/data_extraction_rules.xml': RULES_FROM_ANDROID_12,
      'app/src/main/res/xml/backup_rules.xml': RULES_BEFORE_ANDROID_12,
    });
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
    return mod;
  });

const withoutDocumentScanner: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return mod;
  });

export const withAndroidPrivacy: ConfigPlugin = (config) =>
  withoutDocumentScanner(withNoNetworkAndBackupRules(config));
