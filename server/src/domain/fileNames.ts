/** Replaces white space and the characters that file systems or file URIs reserve. */
export function createFileName(title: string): string {
  return title.replace(/[\s/\\:*?"<>|#%]+/g, '-');
}
