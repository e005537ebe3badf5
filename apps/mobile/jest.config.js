const project = (platform) => {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    testEnvironment: './test/support/environment.js',
    setupFilesAfterEnv: ['./test/support/device.ts'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|@material|color|'),
    ),
  };
};

module.exports = {
  projects: [project('android'), project('ios')],
  globalSetup: '../../e2e/support/build-server.cjs',
  testTimeout: 120_000,
  maxWorkers: 2,
};
