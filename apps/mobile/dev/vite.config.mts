import { fileURLToPath } from 'node:url';

import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import babel from 'vite-plugin-babel';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// Libraries ship their browser code as .web files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Several React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: { postcss: { plugins: [tailwindcss(resolvePath('../tailwind.config.js'))] } },
  plugins: [
    babel({
      include: /\/src\/.+\.tsx$/,
      exclude: /node_modules/,
      babelConfig: {
        configFile: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      },
    }),
  ],
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    chunkSizeWarningLimit: 3000,
    // The libraries' "use client" directives mean nothing without a server.
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
  server: {
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${process.env.PORT ?? 3000}`,
        rewrite: (path: string) => path.replace(/^\/api/, ''),
      },
    },
  },
}));
