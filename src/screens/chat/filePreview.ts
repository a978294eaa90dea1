const PREVIEW_CONTENT_TYPE = /^image\/(png|jpeg|gif|webp)$/;

// A preview downloads the whole file, so a larger image waits for a tap like any other file.
const MAX_PREVIEW_BYTES = 8 * 1024 * 1024;

export function canPreviewFile(file: { contentType: string; size: number }): boolean {
  return PREVIEW_CONTENT_TYPE.test(file.contentType) && file.size <= MAX_PREVIEW_BYTES;
}
