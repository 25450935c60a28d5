import { defineConfig } from 'vitest/config';

const setupFiles = ['test/support/seeded.ts'];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'core',
          include: ['packages/core/tests/**/*.test.ts'],
          setupFiles,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'api',
          include: [
            'backend/tests/**/*.test.ts',
            'dev/tests/**/*.test.ts',
            'test/contract/**/*.test.ts',
          ],
          globalSetup: 'test/support/template-database.ts',
          setupFiles,
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
