import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '~': fileURLToPath(new URL('packages/mobile/src', import.meta.url)) } },
  test: {
    include: ['tests/core/**/*.test.ts'],
    setupFiles: ['tests/core/support/setup.ts'],
    testTimeout: 60_000,
  },
});
