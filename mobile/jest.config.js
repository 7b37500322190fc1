const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  '@wuba',
  'echarts',
  'ky/',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'uuid',
  'zrender',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/setup.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/no-styles.js',
      // Metro takes its source too. The worklets in its CommonJS build capture all of React Native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
