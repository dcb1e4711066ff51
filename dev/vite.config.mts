import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
/** React Native libraries ship their browser implementations as `.web` files. */
const extensions = [...BASE_EXTENSIONS.map(extension => `.web${extension}`), ...BASE_EXTENSIONS];
const WORKLET_IMPORT = /from ['"]react-native-(reanimated|worklets|gesture-handler)['"]/;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Reanimated's hooks need the same Babel transform that Metro applies. */
const workletsPlugin: Plugin = {
  name: 'react-native-worklets',
  async transform(code, filename) {
    const isProjectSource = /\.tsx?$/.test(filename) && !filename.includes('/node_modules/');
    if (!isProjectSource || !WORKLET_IMPORT.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return {code: result?.code ?? code, map: result?.map};
  },
};

export default defineConfig(({mode}) => ({
  root: resolvePath('.'),
  plugins: [react(), workletsPlugin],
  define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
  resolve: {
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: /^@\//, replacement: resolvePath('../src/')},
    ],
    extensions,
  },
  optimizeDeps: {entries: ['*.html'], rolldownOptions: {resolve: {extensions}}},
}));
