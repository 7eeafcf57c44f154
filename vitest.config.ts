import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  // e2e/node drives the phone's own sync code, which imports by this alias.
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    include: ['{core,server,scripts}/**/*.test.ts', 'e2e/node/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
