import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import buildVariables from './buildVariables.json' with { type: 'json' };

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const webFirst = [...extensions.map(extension => `.web${extension}`), ...extensions];
const inPreview = (file: string) => fileURLToPath(new URL(`preview/${file}`, import.meta.url));
const inlined = (name: string) => JSON.stringify(process.env[name] ?? '');

// It caches the app and no forecast reply. A new version is fetched whole, and runs from the next launch.
const installable = VitePWA({
  registerType: 'autoUpdate',
  injectRegister: 'inline',
  workbox: {
    globPatterns: ['**/*.{html,js,css,svg,png}'],
    skipWaiting: true,
    clientsClaim: true,
  },
  manifest: {
    name: 'Trail Weather Forecast',
    short_name: 'Trail Weather',
    description: 'Appalachian Trail forecasts that stay readable without signal.',
    theme_color: '#272B2E',
    background_color: '#090A0B',
    icons: [192, 512].map(size => ({
      src: `icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
    })),
  },
});

export default defineConfig(({ mode }) => ({
  root: 'preview',
  base: './',
  cacheDir: '../node_modules/.vite',
  plugins: [react(), installable],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
    ...Object.fromEntries(buildVariables.map(name => [`process.env.${name}`, inlined(name)])),
  },
  resolve: {
    alias: {
      'react-native': 'react-native-web',
      '@sayem314/react-native-keep-awake': inPreview('keepAwake.js'),
    },
    extensions: webFirst,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: webFirst } } },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    // Everything loads at the start, as on a phone: a screen must not need signal to open.
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [{ name: 'libraries', test: /node_modules/, maxSize: 1_400_000 }],
        },
        strictExecutionOrder: true,
      },
    },
  },
}));
