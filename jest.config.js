const reactNativePreset = require('@react-native/jest-preset');

const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'];

/** Name prefixes of packages that publish ES modules or untranspiled source. */
const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@formatjs',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
      transform: {'\\.ts$': '@swc/jest'},
    },
    {
      displayName: 'screens',
      roots,
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      haste: {...reactNativePreset.haste, defaultPlatform: 'android'},
      resolver: '<rootDir>/jest.resolver.js',
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!${untranspiledPackages.join('|')})`,
      ],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/jest.setup.js',
      ],
    },
  ],
};
