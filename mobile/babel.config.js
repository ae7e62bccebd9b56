// These files evaluate each of the app's modules at its first use, so Home starts without the
// code of the other screens and of the forms.
const LAZY_IMPORTER_PATTERN = /navigation.screens.[\w-]+\.ts$|(SessionGate|NotificationHost)\.tsx$/;

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: (filename = '') => LAZY_IMPORTER_PATTERN.test(filename),
      plugins: [
        ['@babel/plugin-transform-modules-commonjs', { lazy: (path) => path.startsWith('.') }],
      ],
    },
  ],
  env: {
    // Bundles only the Paper components in use.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, in which `import()` is unavailable.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
