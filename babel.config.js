module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {cwd: __dirname, alias: {'@': './src'}}],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Metro and Vite handle `import()` themselves. Jest runs it only behind an experimental flag.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
