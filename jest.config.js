const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    testEnvironment: '<rootDir>/test/setup/environment.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/libraryMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/hooks.js'],
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker's heap grows with each test file that it runs.
  workerIdleMemoryLimit: '700MB',
  projects: [
    createProject('ios', ['<rootDir>/{src,test}/**/*.test.js', '!**/*OnAndroid.test.js']),
    createProject('android', [
      '<rootDir>/{test/acceptance,src/native}/**/*.test.js',
      '!**/*OnIos.test.js',
    ]),
  ],
};
