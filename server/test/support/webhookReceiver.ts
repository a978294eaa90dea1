import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/**
 * Starts a loopback server that lasts for the current test and records its requests.
 * It answers with `responses` (`{ status, headers }`) in order, and with 204 after them.
 */
export async function startWebhookReceiver(responses = []) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { status, headers } = responses[requests.length] ?? { status: 204 };
    const body = await text(request);
    requests.push({ headers: request.headers, body, receivedTime: Date.now() });
    response.writeHead(status, headers).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}/events`, requests };
}
