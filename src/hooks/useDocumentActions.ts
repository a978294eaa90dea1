import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Printer from 'lucide-react-native/icons/printer';
import { createFileName } from '../../server/src/domain/fileNames.ts';
import { createDocumentLink, getDocumentHtml } from '../api/documents';
import { useDeviceServices } from '../context/deviceServices';
import type { Action } from '../types/action';
import { useSendRequest } from './useSendRequest';

export interface DocumentActions {
  print: Action;
  sharePdf: Action;
  /** The server creates links only for a document that has been sent. */
  shareLink: Action;
}

/** `recordPath` is an API path such as `/invoices/<id>`; `name` titles the PDF and the link. */
export function useDocumentActions(recordPath: string, name: string): DocumentActions {
  const { sharing } = useDeviceServices();
  const sendRequest = useSendRequest();

  async function printDocument(): Promise<void> {
    await sharing.printHtml(await sendRequest(getDocumentHtml(recordPath)));
  }

  async function sharePdf(): Promise<void> {
    await sharing.sharePdf(await sendRequest(getDocumentHtml(recordPath)), createFileName(name));
  }

  async function shareLink(): Promise<void> {
    const { url } = await sendRequest(createDocumentLink(recordPath));
    await sharing.shareLink(url, name);
  }

  return {
    print: { label: 'Print', icon: Printer, onPress: printDocument },
    sharePdf: { label: 'Share PDF', icon: FileText, onPress: sharePdf },
    shareLink: { label: 'Share link', icon: Link, onPress: shareLink },
  };
}
