import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/core,apps/server,apps/console}/test/**/*.test.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
    // Far from Korea, so that any use of the machine's zone shows.
    env: { TZ: 'America/Los_Angeles' },
  },
});
