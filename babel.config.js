const PRESET = 'module:@react-native/babel-preset';
// zod uses `export * as`, which the preset does not transform.
const EXPORT_NAMESPACE_PLUGIN = '@babel/plugin-transform-export-namespace-from';

const metroConfig = {
  presets: [PRESET],
  plugins: [EXPORT_NAMESPACE_PLUGIN, 'react-native-worklets/plugin'],
};

const jestConfig = {
  // As under Metro, a module loads when it is first used, so a test compiles only what it runs.
  presets: [[PRESET, { lazyImportExportTransform: () => true }]],
  // Metro implements import() itself. Jest needs it turned into require().
  plugins: [EXPORT_NAMESPACE_PLUGIN, '@babel/plugin-transform-dynamic-import'],
};

module.exports = api => (api.env('test') ? jestConfig : metroConfig);
