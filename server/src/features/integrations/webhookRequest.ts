import { request as requestHttp, type IncomingMessage, type RequestOptions } from 'node:http';
import { request as requestHttps } from 'node:https';
import { useAgent } from 'request-filtering-agent';
import { Webhook } from 'standardwebhooks';
import type { Dependencies } from '../../dependencies.ts';
import { buildBody } from './bodies.ts';
import type { PendingDelivery } from './deliveryQueries.ts';
import { parseRetryAfter } from './retries.ts';

const TIMEOUT_MS = 15_000;

export interface AttemptResult {
  /** Null when no response arrived; `errorCode` then gives the reason. */
  responseStatus: number | null;
  errorCode: string | null;
  retryAfterSeconds: number;
}

/** Uses node:http because it follows no redirects and, unlike fetch, accepts the filtering agent. */
function postBody(url: string, options: RequestOptions, body: string): Promise<IncomingMessage> {
  const createRequest = url.startsWith('https:') ? requestHttps : requestHttp;
  return new Promise((resolve, reject) => {
    createRequest(url, { ...options, method: 'POST' }, resolve)
      .on('error', reject)
      .end(body);
  });
}

/** The error's message is not logged, because it can name an internal address. */
function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) {
    return 'request_failed';
  }
  if (error.name === 'AbortError') {
    return 'timeout';
  }
  // request-filtering-agent's errors have no code.
  if (error.message.includes('is not allowed')) {
    return 'destination_not_allowed';
  }
  return 'code' in error ? String(error.code) : 'request_failed';
}

/** Makes one signed attempt. The agent checks the resolved address when it connects. */
export async function sendWebhook(
  { clock, configuration }: Dependencies,
  delivery: PendingDelivery,
): Promise<AttemptResult> {
  const { id, destinationUrl, signingSecret } = delivery;
  const body = JSON.stringify(buildBody(delivery.format, delivery));
  const sentAt = clock.now();
  const options = {
    agent: useAgent(destinationUrl, {
      allowPrivateIPAddress: configuration.ALLOW_PRIVATE_WEBHOOKS,
    }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
    headers: {
      'Content-Type': 'application/json; charset=utf-8',
      'User-Agent': 'Millrace',
      'webhook-id': id,
      'webhook-timestamp': Math.floor(sentAt.getTime() / 1000),
      'webhook-signature': new Webhook(signingSecret).sign(id, sentAt, body),
    },
  };
  try {
    const response = await postBody(destinationUrl, options, body);
    response.destroy();
    return {
      responseStatus: response.statusCode ?? null,
      errorCode: null,
      retryAfterSeconds: parseRetryAfter(response.headers['retry-after'], clock.now()),
    };
  } catch (error) {
    return { responseStatus: null, errorCode: getErrorCode(error), retryAfterSeconds: 0 };
  }
}
