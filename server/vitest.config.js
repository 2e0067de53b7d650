import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/globalSetup.js',
    include: ['test/**/*.test.js'],
    hookTimeout: 120_000,
    testTimeout: 60_000,
    // Node imports the templates much faster than Vitest transforms them.
    server: { deps: { external: [/\/server\/content\//, /\/domain\//] } },
  },
});
