const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[SOURCE_PATTERN];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    // Tests run the React Compiler's output, as the app does.
    transform: {
      [SOURCE_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    moduleNameMapper: {
      '\\.tiles$': '<rootDir>/tests/support/tile-asset-stub.js',
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest-setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render in a file loads React Native's modules, which is slow with an empty cache.
  testTimeout: 60_000,
};
