export const overrides = {
  importFile: () => ({ body: { file: 'Name\nSample Ltd' } }),
};
