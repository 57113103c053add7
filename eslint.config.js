const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const tests = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**'];

// Browser tests cannot notice what Hermes, the phone's engine, lacks.
const lackingInHermes = 'Hermes, the engine on phones, does not have it.';
const hermesLacks = {
  globals: ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'Iterator', 'Temporal'],
  methods: ['toSorted', 'toReversed', 'toSpliced', 'formatToParts', 'formatRange', 'formatRangeToParts'],
  Intl: [
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'DurationFormat',
    'Locale',
    'supportedValuesOf',
  ],
  Array: ['fromAsync'],
};
const browserOnlyGlobals = [
  'window',
  'self',
  'document',
  'location',
  'history',
  'navigator',
  'screen',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'caches',
  'crypto',
  'matchMedia',
  'Worker',
  'BroadcastChannel',
  'Image',
  'ImageData',
  'OffscreenCanvas',
  'createImageBitmap',
  'CompressionStream',
  'DecompressionStream',
  'DOMParser',
  'addEventListener',
  'removeEventListener',
  'alert',
  'confirm',
  'prompt',
  'open',
  'close',
  'name',
  'event',
];
const banned = (names, message) => names.map((name) => ({ name, message }));

module.exports = defineConfig([
  { ignores: ['dist', 'bin', 'ios', 'android', 'generated', '.expo', 'test-results', 'playwright-report'] },
  expo,
  {
    // tsc and the layer check resolve every import already, many times faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'This bundles every icon. Import lucide-react-native/icons/NAME.',
        },
      ],
      'react/jsx-no-literals': ['error', { allowedStrings: ['·'] }],
    },
  },
  {
    files: ['index.ts', '{src,widgets}/**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...banned(hermesLacks.globals, lackingInHermes),
        ...banned(browserOnlyGlobals, 'Only browsers have it. Use it in a .web file under src/platform.'),
        ...banned(['Buffer', '__dirname'], 'Only Node has it.'),
        ...banned(['fetch', 'XMLHttpRequest', 'WebSocket'], 'The app makes no network call.'),
      ],
      'no-restricted-properties': [
        'error',
        ...hermesLacks.methods.map((property) => ({ property, message: lackingInHermes })),
        ...['Intl', 'Array'].flatMap((object) =>
          hermesLacks[object].map((property) => ({ object, property, message: lackingInHermes })),
        ),
      ],
    },
  },
]);
