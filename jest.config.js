const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
};

/** `*.test.tsx` files render the app, and run once under each phone preset. */
function createPhoneProject({ watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedOptions,
    moduleNameMapper: { ...preset.moduleNameMapper, ...sharedOptions.moduleNameMapper },
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...sharedOptions, displayName: 'logic', testMatch: ['<rootDir>/**/*.test.ts'] },
    createPhoneProject(androidPreset),
    createPhoneProject(iosPreset),
  ],
};
