import type { FileServices, LocalFile } from '../../src/services/deviceServices';

function chooseFile(accept: string): Promise<LocalFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? createLocalFile(file, file.name) : null);
    };
    input.click();
  });
}

function createLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, contentType: blob.type, size: blob.size };
}

async function readBlob(file: LocalFile): Promise<Blob> {
  const response = await fetch(file.uri);
  return response.blob();
}

export const browserFileServices: FileServices = {
  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'denied' ? 'cameraUnavailable' : chooseFile('image/*');
  },
  pickImage: () => chooseFile('image/png,image/jpeg'),
  pickFile: () => chooseFile(''),
  // A data URL survives a reload inside the stored queue; an object URL does not.
  async keepFile(file) {
    const reader = new FileReader();
    reader.readAsDataURL(await readBlob(file));
    await new Promise(resolve => (reader.onload = resolve));
    return { ...file, uri: String(reader.result) };
  },
  removeFile: async file => URL.revokeObjectURL(file.uri),
  async uploadFile({ url, headers, file, fields = {} }, onProgress) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', await readBlob(file), file.name);
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onload = () => resolve({ status: request.status, text: request.responseText });
      request.onerror = () => reject(new Error(`Upload to ${url} got no response.`));
      request.send(body);
    });
  },
  async downloadFile({ url, headers, name }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      return { status: response.status, text: await response.text() };
    }
    return createLocalFile(await response.blob(), name);
  },
  // Downloads are held in memory and end with the page.
  clearDownloads: async () => undefined,
};
