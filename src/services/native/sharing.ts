import { printAsync, printToFileAsync } from 'expo-print';
import { Linking } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { SharingServices } from '../deviceServices';
import { convertToPath, convertToUri, createCachePath } from './paths';

// A4 in points. iOS ignores the document's @page margins and takes these.
const PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

async function shareUri(url: string, type: string): Promise<void> {
  await Share.open({ url, type, failOnCancel: false });
}

export const nativeSharingServices: SharingServices = {
  async printHtml(html) {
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
    await shareUri(convertToUri(path), 'application/pdf');
  },
  shareFile: file => shareUri(file.uri, file.contentType),
  async shareLink(url, title) {
    await Share.open({ message: url, title, subject: title, failOnCancel: false });
  },
  openUrl: url => Linking.openURL(url),
};
