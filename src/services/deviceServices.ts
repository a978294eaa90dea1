import type { AxiosAdapter } from 'axios';
import type { LinkInbox } from './linkInbox';
import type { NotificationServices } from './notificationServices';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ListableStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  size: number;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
}

export interface TransferResponse {
  status: number;
  text: string;
}

/** Pickers resolve with null when the user cancels. */
export interface FileServices {
  takePhoto(): Promise<LocalFile | 'cameraUnavailable' | null>;
  pickImage(): Promise<LocalFile | null>;
  pickFile(): Promise<LocalFile | null>;
  /** Copies a picked file out of the cache, which the system may clear at any time. */
  keepFile(file: LocalFile): Promise<LocalFile>;
  removeFile(file: LocalFile): Promise<void>;
  /**
   * Posts `file` as the multipart field `file`. Rejects only when no response arrives.
   * A file that no longer exists resolves as a 410 with the code `file_missing`.
   */
  uploadFile(
    request: TransferRequest & { file: LocalFile; fields?: Record<string, string> },
    onProgress?: (fraction: number) => void,
  ): Promise<TransferResponse>;
  /** Saves a 200 response in the cache directory; returns any other response. */
  downloadFile(request: TransferRequest & { name: string }): Promise<LocalFile | TransferResponse>;
  /** Removes every downloaded or shared file from the cache directory. */
  clearDownloads(): Promise<void>;
}

export interface SharingServices {
  printHtml(html: string): Promise<void>;
  /** `name` is the file's name without its extension. */
  sharePdf(html: string, name: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  shareLink(url: string, title: string): Promise<void>;
  /** Opens a `tel:`, `mailto:` or web address in the app that handles it. */
  openUrl(url: string): Promise<void>;
}

/** Everything that differs between a device, the browser preview and a test. */
export interface DeviceServices {
  /** Offered on the sign-in screen until the user enters an address. */
  defaultServerUrl: string;
  storage: ListableStorage;
  secureStorage: KeyValueStorage;
  /** Reports whether the device has a connection. Returns a function that unsubscribes. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
  httpAdapter: AxiosAdapter | 'xhr';
  createSocket(url: string): WebSocket;
  createUuid(): string;
  files: FileServices;
  sharing: SharingServices;
  notifications: NotificationServices;
  links: LinkInbox;
}
