import { printAsync, printToFileAsync } from 'expo-print';
import { Linking } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share, { type ShareOptions } from 'react-native-share';
import type { SharingServices } from '../deviceServices';
import { convertToPath, convertToUri, createCachePath } from './paths';
import { waitForModalDismissal } from './presentation';

// A4 in points. iOS ignores the document's @page margins and takes these (16 mm, 20 mm below).
const PAGE = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 57, left: 45 } };

/** Without an `anchor` option the library centres the iPad popover and hides its arrow. */
async function openShareSheet(options: ShareOptions): Promise<void> {
  await waitForModalDismissal();
  await Share.open({ ...options, failOnCancel: false });
}

export const nativeSharingServices: SharingServices = {
  async printHtml(html) {
    await waitForModalDismissal();
    try {
      await printAsync({ html, ...PAGE });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      const isCancelled =
        error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
      if (!isCancelled) {
        throw error;
      }
    }
  },
  async sharePdf(html, name) {
    const { uri } = await printToFileAsync({ html, ...PAGE });
    const path = await createCachePath(`${name}.pdf`);
    await BlobUtil.fs.mv(convertToPath(uri), path);
    await openShareSheet({ url: convertToUri(path), type: 'application/pdf' });
  },
  async shareFile({ uri, name, contentType }) {
    // The library's Android file provider serves the cache directory, but not a kept file.
    const path = await createCachePath(name);
    await BlobUtil.fs.cp(convertToPath(uri), path);
    await openShareSheet({ url: convertToUri(path), type: contentType });
  },
  shareLink: (url, title) => openShareSheet({ message: url, title, subject: title }),
  openUrl: url => Linking.openURL(url),
};
