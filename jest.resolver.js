const reanimatedResolver = require('react-native-reanimated/jest/resolver');

/**
 * Packages that resolve to their source, as they do in Metro. In their CommonJS builds the
 * worklets plugin misses gesture callbacks, and worklets capture all of `react-native`.
 */
const SOURCE_PACKAGES = [
  'react-native-gesture-handler',
  '@gorhom/bottom-sheet',
];

module.exports = (request, options) =>
  reanimatedResolver(
    request,
    SOURCE_PACKAGES.some(name => request.startsWith(name))
      ? {
          ...options,
          packageFilter: manifest => ({
            ...manifest,
            main: manifest['react-native'],
          }),
        }
      : options,
  );
