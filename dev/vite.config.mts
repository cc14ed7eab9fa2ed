import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const WEB_FIRST_EXTENSIONS = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
  '.json',
];

/** Several React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom)\//;

const ADDRESS = {
  host: '127.0.0.1',
  port: Number(process.env.PORT ?? 5173),
  strictPort: true,
};

/** Runs the Babel plugin that Reanimated requires, as Metro does for the phone. */
const createWorkletsPlugin = (): Plugin => ({
  name: 'worklets',
  async transform(code, id) {
    const usesWorklets = id.includes('node_modules')
      ? WORKLET_LIBRARY_PATTERN.test(id)
      : /react-native-(reanimated|gesture-handler)/.test(code);
    if (!usesWorklets || !/\.(js|tsx?)$/.test(id)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {
        plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
      },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
});

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  plugins: [createWorkletsPlugin(), react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: WEB_FIRST_EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      plugins: [createWorkletsPlugin()],
      resolve: { extensions: WEB_FIRST_EXTENSIONS },
    },
  },
  build: {
    outDir: '../dist/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
  server: ADDRESS,
  preview: ADDRESS,
}));
