import axios from 'axios';
import type {
  DeviceServices,
  LocalFile,
  TransferRequest,
  TransferResponse,
} from '../services/deviceServices';
import { createResponseError, RequestError, type Failure } from './errors';
import type { ApiRequest } from './request';

const TIMEOUT_MS = 15_000;
const RETRY_DELAYS_MS = [300, 900];

export interface UploadOptions {
  idempotencyKey?: string;
  fields?: Record<string, string>;
  onProgress?: (fraction: number) => void;
}

/** Every method rejects with a `RequestError`. */
export interface HttpClient {
  /** Retries twice after a timeout, a network error or a 5xx. */
  send<Result>(request: ApiRequest<Result>, idempotencyKey?: string): Promise<Result>;
  /** `send` for a read whose response must be JSON. */
  fetchJson<Result>(request: ApiRequest<Result>): Promise<Result>;
  upload<Result>(
    request: ApiRequest<Result>,
    file: LocalFile,
    options?: UploadOptions,
  ): Promise<Result>;
  download(request: ApiRequest, name: string): Promise<LocalFile>;
}

interface HttpClientOptions {
  services: DeviceServices;
  serverUrl: string;
  token?: string;
  /** Called after each call's last attempt, with null when it succeeded. */
  onOutcome?: (failure: Failure | null) => void;
}

function convertError(error: unknown): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  if (axios.isAxiosError(error) && error.response) {
    return createResponseError(error.response.status, error.response.data);
  }
  return new RequestError({ code: 'no_response', detail: `No response: ${String(error)}` });
}

function createTransferError({ status, text }: TransferResponse): RequestError {
  return createResponseError(status, text.startsWith('{') ? JSON.parse(text) : text);
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { services, serverUrl, token, onOutcome } = options;
  const client = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    adapter: services.httpAdapter,
  });

  function createHeaders(idempotencyKey?: string): Record<string, string> {
    return {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    };
  }

  function createTransfer({ url, query }: ApiRequest, idempotencyKey?: string): TransferRequest {
    return { url: client.getUri({ url, params: query }), headers: createHeaders(idempotencyKey) };
  }

  async function runCall<Result>(
    attemptCall: () => Promise<Result>,
    [retryDelayMs, ...laterDelaysMs]: number[] = [],
  ): Promise<Result> {
    try {
      const result = await attemptCall();
      onOutcome?.(null);
      return result;
    } catch (cause) {
      const error = convertError(cause);
      const { status } = error.failure;
      if (retryDelayMs !== undefined && (status === 0 || status >= 500)) {
        await new Promise(resolve => setTimeout(resolve, retryDelayMs));
        return runCall(attemptCall, laterDelaysMs);
      }
      onOutcome?.(error.failure);
      throw error;
    }
  }

  function sendRequest<Result>(
    { method, url, query, body }: ApiRequest<Result>,
    { idempotencyKey, acceptsText }: { idempotencyKey?: string; acceptsText: boolean },
  ): Promise<Result> {
    return runCall(async () => {
      const headers = createHeaders(idempotencyKey);
      const response = await client.request({ method, url, params: query, data: body, headers });
      // A captive portal answers any request with status 200 and its own page.
      if (!acceptsText && response.status !== 204 && typeof response.data === 'string') {
        const detail = `${method} ${url} returned text; expected JSON.`;
        throw new RequestError({ code: 'no_response', detail });
      }
      return response.data;
    }, RETRY_DELAYS_MS);
  }

  return {
    send: (request, idempotencyKey) =>
      sendRequest(request, { idempotencyKey, acceptsText: request.method === 'get' }),
    fetchJson: request => sendRequest(request, { acceptsText: false }),
    upload: (request, file, { idempotencyKey, fields, onProgress } = {}) =>
      runCall(async () => {
        const transfer = { ...createTransfer(request, idempotencyKey), file, fields };
        const response = await services.files.uploadFile(transfer, onProgress);
        if (response.status >= 300) {
          throw createTransferError(response);
        }
        return JSON.parse(response.text);
      }),
    download: (request, name) =>
      runCall(async () => {
        const result = await services.files.downloadFile({ ...createTransfer(request), name });
        if ('status' in result) {
          throw createTransferError(result);
        }
        return result;
      }),
  };
}
