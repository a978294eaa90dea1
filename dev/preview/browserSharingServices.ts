import type { SharingServices } from '../../src/services/deviceServices';

async function printHtml(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  document.body.append(frame);
  await new Promise(resolve => (frame.onload = resolve));
  frame.contentWindow?.print();
  frame.remove();
}

/** A browser has no share sheet: files download, links open, and a PDF goes through printing. */
export const browserSharingServices: SharingServices = {
  printHtml,
  sharePdf: printHtml,
  shareFile: async ({ uri, name }) =>
    Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
  shareLink: async url => void window.open(url),
  openUrl: async url => void window.open(url),
};
