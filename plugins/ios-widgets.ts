import { join } from 'node:path';
import plist from '@expo/plist';
import {
  IOSConfig,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { SYSTEM_TEXTS, type SystemTexts } from '../src/locales/system-texts';
import { IOS_WIDGET } from '../widgets/identity';
import { PRIVACY_MANIFEST } from './ios-privacy';
import { writeFiles } from './project-files';

const TARGET = 'ExpoWidgetsTarget';

/** SwiftUI looks a widget's name and description up by their English text. */
export function iosWidgetTexts({ widgetName, widgetDescription }: SystemTexts): Record<string, string> {
  return { [SYSTEM_TEXTS.en.widgetName]: widgetName, [SYSTEM_TEXTS.en.widgetDescription]: widgetDescription };
}

/** The extension is a bundle of its own, and expo-widgets gives it no privacy manifest. */
const withExtensionPrivacyManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const filepath = 'PrivacyInfo.xcprivacy';
    writeFiles(join(mod.modRequest.platformProjectRoot, TARGET), {
      [filepath]: plist.build(PRIVACY_MANIFEST),
    });
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: TARGET,
      project: mod.modResults,
      isBuildFile: true,
      targetUuid: mod.modResults.findTargetKey(TARGET),
    });
    return mod;
  });

const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSSupportsLiveActivities = false;
    return mod;
  });

export const withIosWidgets: ConfigPlugin<string> = (config, appId) =>
  // Mods run last to first, so the first two see what expo-widgets made.
  withPlugins(config, [
    withExtensionPrivacyManifest,
    withoutLiveActivities,
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widgets`,
        groupIdentifier: `group.${appId}`,
        widgets: [
          {
            name: IOS_WIDGET,
            displayName: SYSTEM_TEXTS.en.widgetName,
            description: SYSTEM_TEXTS.en.widgetDescription,
            ios: {
              supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryCircular'],
              initialLayout: './widgets/ios-widget.tsx',
            },
          },
        ],
      },
    ],
  ]);
