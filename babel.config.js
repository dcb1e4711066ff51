module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {cwd: __dirname, alias: {'@': './src'}}],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Otherwise every Paper component is bundled, and loaded at start-up.
    production: {plugins: ['react-native-paper/babel']},
    // Metro and Vite handle `import()` themselves. Jest runs it only behind an experimental flag.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
