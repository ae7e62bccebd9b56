module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper components in use.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, in which `import()` is unavailable.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
