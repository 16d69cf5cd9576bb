const reactNativePreset = require('@react-native/jest-preset');

const roots = [
  '<rootDir>/src',
  '<rootDir>/dev',
  '<rootDir>/scripts',
  '<rootDir>/functions/src',
];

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

const nodeOptions = {
  testEnvironment: 'node',
  // jose publishes only ES modules.
  transform: {'\\.ts$|node_modules/jose/.+\\.js$': '@swc/jest'},
  transformIgnorePatterns: ['node_modules/(?!jose/)'],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['**/*.test.ts', '!**/*.emulator.test.ts'],
      ...nodeOptions,
    },
    {
      displayName: 'backend',
      roots,
      testMatch: ['**/*.emulator.test.ts'],
      ...nodeOptions,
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
      setupFilesAfterEnv: ['<rootDir>/jest.setupAfterEnv.js'],
    },
  ],
};
