const ES_MODULE_PACKAGES = [
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
  'suncalc',
  'tinyqueue',
];

const sharedOptions = {
  // Jest 29 misreads the two-wildcard pattern in chrono-node's exports map.
  moduleNameMapper: {
    '^chrono-node/en$': require.resolve('chrono-node/en'),
    '^chrono-node/zh/hans$': require.resolve('chrono-node/zh/hans'),
  },
  transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    },
  ],
};
