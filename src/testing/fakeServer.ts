import { AxiosError } from 'axios';

const EMPTY_SYNC_PAGE = { cursor: 'epoch.0', hasMore: false, changedRows: {}, deletedIds: {} };

export function createPage(items) {
  return { items, nextCursor: null };
}

/** A handler's result that answers with problem details. */
export function createRefusal(status, code, errors = undefined) {
  return { isRefusal: true, status, data: { status, code, detail: code, errors } };
}

/** A handler's result that answers nothing, as when the connection drops. */
export const NO_RESPONSE = Symbol('no response');

/**
 * An HTTP adapter that answers from `handlers`, keyed like `GET /accounts`.
 * A handler is a body, or a function of the request. An unlisted route answers 404.
 */
export function createFakeServer(session, initialHandlers = {}) {
  const requests = [];
  const handlers = {
    'GET /auth/session': () => ({
      member: session.member,
      workspace: session.workspace,
      syncCursor: 'epoch.0',
    }),
    'GET /sync': EMPTY_SYNC_PAGE,
    ...initialHandlers,
  };

  async function handleRequest(config) {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params,
      body: config.data && JSON.parse(config.data),
      idempotencyKey: config.headers['Idempotency-Key'],
    };
    requests.push(request);
    const handler =
      request.route in handlers ? handlers[request.route] : createRefusal(404, 'not_found');
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (result === NO_RESPONSE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (result?.isRefusal) {
      throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, result);
    }
    return { status: 200, data: result, headers: {}, config };
  }

  const getRequests = route => requests.filter(request => request.route === route);
  return { handlers, requests, getRequests, adapter: handleRequest };
}
