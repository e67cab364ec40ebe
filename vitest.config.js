import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'node',
          include: ['{domain,server,dev,bench}/**/*.test.js', 'e2e/sync/**/*.test.js'],
          globalSetup: ['server/test/globalSetup.js'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {test: {name: 'faults', include: ['e2e/faults/**/*.test.js'], testTimeout: 120_000}},
      {
        test: {
          name: 'e2e',
          include: ['e2e/tasks/**/*.test.js'],
          globalSetup: ['e2e/support/globalSetup.js'],
          maxWorkers: 2,
          sequence: {groupOrder: 1},
          testTimeout: 120_000,
          hookTimeout: 180_000,
          expect: {poll: {timeout: 20_000}},
        },
      },
    ],
  },
});
