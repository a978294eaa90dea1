// No user information: `https://trusted.example@other.example` would disguise its host.
const SERVER_URL_PATTERN =
  /^(https?:\/\/(?:[a-z\d.-]+|\[[a-f\d:]+\])(?::\d{1,5})?)(\/[\w.~/-]*)?$/i;

/** Normalizes a typed or linked server address, with HTTPS by default. Null when it is malformed. */
export function parseServerUrl(text: string): string | null {
  const address = text.trim();
  const url = address.includes('://') ? address : `https://${address}`;
  const [, origin, path = ''] = SERVER_URL_PATTERN.exec(url) ?? [];
  return origin ? origin.toLowerCase() + path.replace(/\/+$/, '') : null;
}

/** Keeps `http://`, so that an unencrypted address stands out. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
