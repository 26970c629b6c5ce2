module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Metro implements import() itself. Jest needs it turned into require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
