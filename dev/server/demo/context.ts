import { addDaysToDate } from '../../../server/src/domain/periods.ts';
import type { Session } from '../../../server/src/features/auth/schemas.ts';
import type { PersonKey } from './people.ts';

interface Row {
  id: string;
}

/** Calls the real API as one person, so demo data obeys every business rule. */
export interface DemoClient {
  serverUrl: string;
  memberId: string;
  get<Body>(path: string): Promise<Body>;
  post<Body = Row>(path: string, body?: object): Promise<Body>;
  patch<Body = Row>(path: string, body: object): Promise<Body>;
  upload(name: string, content: Blob): Promise<Row>;
}

export interface DemoContext {
  clients: Record<PersonKey, DemoClient>;
  /** The date `dayOffset` days from today, as `YYYY-MM-DD`. */
  getDate(dayOffset: number): string;
  /** Sets the server's clock, so that the next calls happen at `instant`. */
  setClock(instant: Date | string): void;
  /** Remembers a row's id under a key such as `account:Halden Foods`. */
  setId(key: string, id: string): void;
  getId(key: string): string;
}

export async function sendRequest<Body>(
  url: string,
  method: string,
  token: string,
  body?: object,
): Promise<Body> {
  const isMultipart = body instanceof FormData;
  const response = await fetch(url, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      ...(!isMultipart && { 'Content-Type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

export function createDemoClient(serverUrl: string, { token, member }: Session): DemoClient {
  return {
    serverUrl,
    memberId: member.id,
    get: path => sendRequest(serverUrl + path, 'GET', token),
    post: (path, body) => sendRequest(serverUrl + path, 'POST', token, body),
    patch: (path, body) => sendRequest(serverUrl + path, 'PATCH', token, body),
    upload(name, content) {
      const form = new FormData();
      form.set('file', content, name);
      return sendRequest(`${serverUrl}/files`, 'POST', token, form);
    },
  };
}

export function createDemoContext(
  clients: DemoContext['clients'],
  today: string,
  setClock: DemoContext['setClock'],
): DemoContext {
  const idsByKey = new Map<string, string>();
  return {
    clients,
    setClock,
    getDate: dayOffset => addDaysToDate(today, dayOffset),
    setId: (key, id) => void idsByKey.set(key, id),
    getId(key) {
      const id = idsByKey.get(key);
      if (!id) {
        throw new Error(`No earlier seed step set an id for key "${key}".`);
      }
      return id;
    },
  };
}
