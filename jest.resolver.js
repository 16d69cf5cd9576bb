const reanimatedResolver = require('react-native-reanimated/jest/resolver');

/**
 * Resolves gesture-handler to its source, as Metro does. The worklets plugin
 * does not recognize the gesture callbacks in its CommonJS build.
 */
module.exports = (request, options) =>
  reanimatedResolver(
    request,
    request.startsWith('react-native-gesture-handler')
      ? {
          ...options,
          packageFilter: manifest => ({
            ...manifest,
            main: manifest['react-native'],
          }),
        }
      : options,
  );
