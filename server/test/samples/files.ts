import { uploadFile } from '../factories/files.ts';

export const samples = {
  file: ({ manager }) => uploadFile(manager),
  logoFile: ({ manager }) => uploadFile(manager, { name: 'logo.png', contentType: 'image/png' }),
};
