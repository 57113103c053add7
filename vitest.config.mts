import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

// *.test.ts runs here, in plain Node. *.test.tsx renders screens, and runs in Jest on Expo's iOS preset.
export default defineConfig({
  resolve: { alias: { '@': folder('./src'), '@test': folder('./test') } },
  test: {
    include: ['{src,test,tools,widgets,plugins}/**/*.test.ts'],
    setupFiles: ['test/seed-properties.ts'],
    testTimeout: 60_000,
  },
});
