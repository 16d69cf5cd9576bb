module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as name`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The Intl.PluralRules polyfill uses static class blocks.
    '@babel/plugin-transform-class-static-block',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
