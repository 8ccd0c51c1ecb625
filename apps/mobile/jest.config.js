const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  'nativewind',
  'gifted-charts',
  'standard-navigation',
];

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.tsx'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/noStyles.js',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      '/react-native-(reanimated|worklets)/plugin/',
      '/@react-native/babel-preset/',
    ],
  };
}

// The first test of a file also pays for compiling React Native.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 600_000 };
