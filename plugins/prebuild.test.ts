import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig, XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DIARY } from '@/store/db/copies';
import { EXPO_WIDGETS, modifierOf, renderIosLayout, textsOf } from '@test/support/ios-widget';
import { OFFLINE_ENVIRONMENT } from '../tools/web/project';

const APP_ID = 'org.example.diary';
const LANGUAGES = ['en', 'de', 'fr', 'es'];
// A copy, so that a developer's own ios/ and android/ are left alone.
const project = mkdtempSync(join(tmpdir(), 'food-cost-prebuild-'));
const env = { ...OFFLINE_ENVIRONMENT, APP_ID, CI: '1', NODE_ENV: 'production' };

const node = (cwd, ...parameters) =>
  execFileSync(process.execPath, parameters, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
const expo = (cwd, ...parameters) => node(cwd, resolve('node_modules/expo/bin/cli'), ...parameters);
const textOf = (path) => readFileSync(join(project, path), 'utf8');
const plistOf = (path) => plist.parse(textOf(`ios/${path}`));
const xmlOf = (path) => XML.parseXMLAsync(textOf(`android/app/src/${path}`));

function linkedModules(platform) {
  const linker = (command) =>
    JSON.parse(
      node('.', resolve('node_modules/expo/bin/autolinking'), command, '--platform', platform, '--json'),
    );
  return [
    ...linker('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(linker('react-native-config').dependencies),
  ];
}

beforeAll(() => {
  for (const path of ['package.json', 'app.config.ts', 'assets', 'plugins', 'widgets', 'src/locales']) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  expo(project, 'prebuild', '--no-install');
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

test('prebuild changes no tracked file', () => {
  expect(textOf('package.json')).toBe(readFileSync('package.json', 'utf8'));
});

test.each([
  ['ios', 'expo-widgets'],
  ['android', 'react-native-android-widget'],
])('%s links its widget library, and none for updates, analytics or push', (platform, widgetLibrary) => {
  const modules = linkedModules(platform);
  expect(modules).toEqual(
    expect.arrayContaining([widgetLibrary, '@op-engineering/op-sqlite', 'expo-camera']),
  );
  expect(modules.includes('expo-widgets')).toBe(platform === 'ios');
  expect(
    modules.filter((name) =>
      /updates$|notifications|insights|observe|metrics|analytics|firebase|sentry/.test(name),
    ),
  ).toEqual([]);
});

describe('iOS', () => {
  const BUNDLES = ['FoodCostTracker', 'ExpoWidgetsTarget'];

  function targetOf(name) {
    const { objects } = IOSConfig.XcodeUtils.getPbxproj(project).hash.project;
    const target = Object.values(objects.PBXNativeTarget).find((candidate) => candidate.name === name);
    const filesIn = (section) =>
      target.buildPhases
        .flatMap(({ value }) => objects[section][value]?.files ?? [])
        .map(({ comment }) => comment.split(' in ')[0]);
    const settings = objects.XCConfigurationList[target.buildConfigurationList].buildConfigurations.map(
      ({ value }) => objects.XCBuildConfiguration[value].buildSettings,
    );
    return {
      type: target.productType,
      ids: settings.map(({ PRODUCT_BUNDLE_IDENTIFIER }) => PRODUCT_BUNDLE_IDENTIFIER.replaceAll('"', '')),
      resources: filesIn('PBXResourcesBuildPhase'),
      embedded: filesIn('PBXCopyFilesBuildPhase'),
    };
  }

  test('embeds a widget extension with three families', () => {
    expect(targetOf('FoodCostTracker')).toMatchObject({
      ids: [APP_ID, APP_ID],
      embedded: ['ExpoWidgetsTarget.appex'],
    });
    expect(targetOf('ExpoWidgetsTarget')).toMatchObject({
      type: '"com.apple.product-type.app-extension"',
      ids: [`${APP_ID}.widgets`, `${APP_ID}.widgets`],
    });
    expect(textOf('ios/ExpoWidgetsTarget/BudgetWidget.swift')).toContain(
      '.supportedFamilies([.systemSmall, .systemMedium, .accessoryCircular])',
    );
  });

  test.each(BUNDLES)('%s is entitled to the app group and nothing else', (bundle) => {
    expect({ ...plistOf(`${bundle}/${bundle}.entitlements`) }).toEqual({
      'com.apple.security.application-groups': [`group.${APP_ID}`],
    });
    expect(plistOf(`${bundle}/Info.plist`).ExpoWidgetsAppGroupIdentifier).toBe(`group.${APP_ID}`);
  });

  test.each(BUNDLES)('%s declares no tracking and no collection', (bundle) => {
    expect(targetOf(bundle).resources).toContain('PrivacyInfo.xcprivacy');
    expect(plistOf(`${bundle}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('asks only for the camera and photos, in each language, and answers to its links', () => {
    const info = plistOf('FoodCostTracker/Info.plist');
    // The development client's local network text is removed from release builds.
    expect(textOf('ios/FoodCostTracker.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
    expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('foodcost');
    expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
    const texts = LANGUAGES.map((language) =>
      textOf(`ios/FoodCostTracker/Supporting/${language}.lproj/InfoPlist.strings`),
    );
    expect(new Set(texts).size).toBe(LANGUAGES.length);
    for (const text of texts)
      expect(text).toMatch(/NSCameraUsageDescription[^]*NSPhotoLibraryUsageDescription/);
    expect(
      targetOf('ExpoWidgetsTarget').resources.filter((name) => name === 'Localizable.strings'),
    ).toHaveLength(LANGUAGES.length);
  });

  test('builds in a layout for the time before the first launch', { timeout: 300_000 }, () => {
    const config = join(project, 'ios/ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json');
    node(
      '.',
      `${EXPO_WIDGETS}/scripts/build-layout-registry.mjs`,
      resolve('.'),
      'ios',
      join(project, 'layouts.json'),
      config,
    );
    const { layout, initialProps } = JSON.parse(textOf('layouts.json')).widgets.BudgetWidget;
    const tree = renderIosLayout(layout, initialProps, { widgetFamily: 'systemSmall' });
    expect(textsOf(tree)).toEqual(['Open the app to start']);
    expect(modifierOf(tree, 'widgetURL').url).toBe('foodcost://day/today');
  });
});

describe('Android', () => {
  const applicationOf = async () => (await xmlOf('main/AndroidManifest.xml')).manifest.application[0];
  const pathsOf = (rules) => rules.map(({ $ }) => `${$.domain}:${$.path}`);
  const diary = [`file:databases/${DIARY}`, `file:databases/${DIARY}-journal`];

  test('a release build asks for the camera and vibration, and has no internet', async () => {
    const libraries = linkedModules('android').map((name) =>
      resolve(`node_modules/${name}/android/src/main/AndroidManifest.xml`),
    );
    const own = ['main', 'release'].map((set) => join(project, `android/app/src/${set}/AndroidManifest.xml`));
    const manifests = await Promise.all(
      [...own, ...libraries].filter(existsSync).map((path) => XML.parseXMLAsync(readFileSync(path, 'utf8'))),
    );
    const permissions = manifests
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .map(({ $ }) => $);
    const named = (isRemoved) =>
      permissions
        .filter((entry) => (entry['tools:node'] === 'remove') === isRemoved)
        .map((entry) => entry['android:name'].split('.').pop());

    expect(named(true).sort()).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(new Set(named(false).filter((name) => !named(true).includes(name)))).toEqual(
      new Set(['CAMERA', 'VIBRATE']),
    );
    // A development build loads its code from a computer.
    expect(textOf('android/app/src/main/AndroidManifest.xml')).toContain('"android.permission.INTERNET"/>');
  });

  test('has a small and a medium widget that update by themselves', async () => {
    const receivers = (await applicationOf()).receiver;
    expect(receivers.map(({ $ }) => $['android:name'])).toEqual([
      '.widget.BudgetSmall',
      '.widget.BudgetMedium',
    ]);
    for (const [name, cells] of [
      ['BudgetSmall', '2'],
      ['BudgetMedium', '4'],
    ]) {
      expect(textOf(`android/app/src/main/java/org/example/diary/widget/${name}.java`)).toContain(
        'extends RNWidgetProvider',
      );
      expect(
        (await xmlOf(`main/res/xml/widgetprovider_${name.toLowerCase()}.xml`))['appwidget-provider'].$,
      ).toMatchObject({
        'android:targetCellWidth': cells,
        'android:updatePeriodMillis': '1800000',
      });
    }
    expect(textOf('android/app/src/main/res/values/strings.xml')).toContain(
      '<string name="widget_budgetsmall_description">',
    );
    expect(textOf('android/app/src/main/res/values-b+de/strings.xml')).toContain('name="widget_name"');
    expect(textOf('android/app/proguard-rules.pro')).toContain('-keep class androidx.work.**');
  });

  test('backs up the diary alone to the cloud, and only end-to-end encrypted', async () => {
    expect((await applicationOf()).$).toMatchObject({
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
    const rules = (await xmlOf('main/res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
    expect(rules['cloud-backup'][0].$.disableIfNoEncryptionCapabilities).toBe('true');
    expect(pathsOf(rules['cloud-backup'][0].include)).toEqual(diary);
    expect(pathsOf(rules['device-transfer'][0].include)).toEqual([...diary, 'file:photos']);

    const { include } = (await xmlOf('main/res/xml/backup_rules.xml'))['full-backup-content'];
    const inCloud = include.filter(({ $ }) => $.requireFlags !== 'deviceToDeviceTransfer');
    expect(pathsOf(inCloud)).toEqual(diary);
    expect(inCloud.map(({ $ }) => $.requireFlags)).toEqual(['clientSideEncryption', 'clientSideEncryption']);
  });

  test('draws edge to edge, answers to its links and leaves the document scanner out', async () => {
    expect(textOf('android/gradle.properties').split('\n')).toEqual(
      expect.arrayContaining([
        'edgeToEdgeEnabled=true',
        'android.minSdkVersion=29',
        'expo.camera.document-scanner-enabled=false',
      ]),
    );
    expect(textOf('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="foodcost"');
  });
});
