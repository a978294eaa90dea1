/** The part of react-native-blob-util that the adapters use. `paths` is the file system. */
export function createFakeBlobUtil() {
  const paths = new Set();
  const fetch = jest.fn();
  return {
    paths,
    fetch,
    config: () => ({ fetch }),
    wrap: path => `wrapped:${path}`,
    fs: {
      dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
      exists: async path => paths.has(path),
      mkdir: async path => void paths.add(path),
      cp: async (_source, destination) => void paths.add(destination),
      mv: async (_source, destination) => void paths.add(destination),
      stat: async () => ({ size: '12' }),
      readFile: async () => '{"code":"forbidden"}',
      async unlink(path) {
        if (!paths.delete(path)) {
          throw new Error(`Path "${path}" does not exist.`);
        }
      },
    },
  };
}
