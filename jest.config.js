const { watchPlugins, ...iosPreset } = require('jest-expo/ios/jest-preset');

const SCRIPTS = '\\.[jt]sx?$';
const [babelJest, babelOptions] = iosPreset.transform[SCRIPTS];
// Metro handles import() by itself, and Node would take it for a real ES module.
const plugins = ['babel-plugin-dynamic-import-node'];
const caller = { ...babelOptions.caller, supportsReactCompiler: true };
const babel = [babelJest, { ...babelOptions, plugins, caller }];

// *.test.tsx renders screens here, as on an iPhone. *.test.ts runs in Vitest, which is much quicker.
module.exports = {
  ...iosPreset,
  roots: ['src', 'test', 'widgets'],
  testMatch: ['**/*.test.tsx'],
  passWithNoTests: false,
  testTimeout: 120_000,
  transform: { ...iosPreset.transform, [SCRIPTS]: babel, '\\.mjs$': babel },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|lucide-react-native|country-to-currency|kysely|d3-|internmap|@formatjs))',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFilesAfterEnv: ['./test/jest-setup.tsx'],
};
