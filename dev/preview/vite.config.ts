import { readFileSync } from 'node:fs';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const address = {
  host: 'localhost',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

const WORKLET_SOURCE = /worklet|reanimated|gesture-handler|useAnimated/;

// Babel takes most of the build time, so it runs only on files that can contain a worklet.
function getBabelOptions(moduleId: string): { plugins: string[] } {
  const source = readFileSync(moduleId.replace(/\?.*/, ''), 'utf8');
  return { plugins: WORKLET_SOURCE.test(source) ? ['react-native-worklets/plugin'] : [] };
}

export default defineConfig({
  plugins: [rnw({ babel: getBabelOptions })],
  define: { SERVER_PORT: JSON.stringify(process.env.PORT ?? '4000') },
  clearScreen: false,
  server: address,
  preview: address,
  build: { chunkSizeWarningLimit: 4000, reportCompressedSize: false },
});
