import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@': folder('src'), '@tools': folder('tools'), '@test': folder('test') } },
  test: {
    include: ['{src,tools}/**/*.test.ts'],
    exclude: ['**/*.phone.test.ts'],
    globalSetup: ['test/temp-root.ts'],
    setupFiles: ['test/seed-properties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
