import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test-faults/**/*.test.ts'],
    maxWorkers: 2,
    testTimeout: 240_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 120_000, interval: 100 } },
  },
});
