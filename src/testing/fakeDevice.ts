import { randomUUID } from 'node:crypto';
import { createLinkInbox } from '../services/linkInbox';
import { createFakeNotifications } from './fakeNotifications';

export const SERVER_URL = 'https://millrace.example';

export function createSession(role = 'manager') {
  return {
    serverUrl: SERVER_URL,
    token: randomUUID(),
    member: {
      id: 'member-1',
      name: 'Maria Manager',
      email: 'maria@firm.example',
      role,
      jobTitle: null,
      hoursPerDay: '8',
      active: true,
    },
    workspace: {
      id: 'workspace-1',
      name: 'Test Studio',
      baseCurrency: 'EUR',
      timeZone: 'UTC',
      country: null,
      logoFileId: null,
      defaultVatPct: '24',
      paymentTermDays: 14,
      invoicePrefix: 'INV-',
      nextInvoiceNumber: 1,
    },
  };
}

function createMemoryStorage(items = new Map()) {
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** Device services in memory; `setOnline` changes the connection. */
export function createFakeDevice(httpAdapter) {
  const networkListeners = new Set();
  let isOnline = true;
  return {
    defaultServerUrl: SERVER_URL,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    httpAdapter,
    createUuid: randomUUID,
    createSocket: () => ({ send: jest.fn(), close: jest.fn() }),
    subscribeToNetwork(listener) {
      networkListeners.add(listener);
      listener(isOnline);
      return () => networkListeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      networkListeners.forEach(listener => listener(isOnline));
    },
    files: {
      takePhoto: jest.fn(),
      pickImage: jest.fn(),
      pickFile: jest.fn(),
      keepFile: jest.fn(async file => file),
      removeFile: jest.fn(async () => undefined),
      uploadFile: jest.fn(),
      downloadFile: jest.fn(),
      clearDownloads: jest.fn(async () => undefined),
    },
    notifications: createFakeNotifications(),
    links: createLinkInbox(),
    sharing: {
      printHtml: jest.fn(async () => undefined),
      sharePdf: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
      shareLink: jest.fn(async () => undefined),
      openUrl: jest.fn(async () => undefined),
    },
  };
}
