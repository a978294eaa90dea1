import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const address = {
  host: 'localhost',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

export default defineConfig({
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  define: { SERVER_PORT: JSON.stringify(process.env.PORT ?? '4000') },
  cacheDir: '../../.cache/vite',
  clearScreen: false,
  server: address,
  preview: address,
  build: { chunkSizeWarningLimit: 4000, reportCompressedSize: false },
});
