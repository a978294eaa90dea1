import { useCallback, useRef } from 'react';
import { RequestError } from '../api/errors';
import type { ApiRequest } from '../api/request';
import { useDeviceServices } from '../context/deviceServices';
import { useSyncEngine } from '../sync/SyncProvider';

export type SendRequest = <Result>(request: ApiRequest<Result>) => Promise<Result>;

/**
 * Sends a request that needs a connection, after the queued changes.
 * After a write it resolves once the open screens show the result.
 */
export function useSendRequest(): SendRequest {
  const { http, store, queue, pullChanges } = useSyncEngine();
  const { createUuid } = useDeviceServices();
  // A request that failed may have been applied, so repeating it must reuse its key.
  const unsettledKeys = useRef(new Map<string, string>());

  return useCallback<SendRequest>(
    async request => {
      if (!store.getState().connection.isOnline) {
        const detail = `${request.method} ${request.url} needs a connection.`;
        throw new RequestError({ code: 'offline', detail });
      }
      await queue.flush();
      if (request.method === 'get') {
        return http.send(request);
      }

      const requestJson = JSON.stringify(request);
      const idempotencyKey = unsettledKeys.current.get(requestJson) ?? createUuid();
      unsettledKeys.current.set(requestJson, idempotencyKey);
      const result = await http.send(request, idempotencyKey);
      unsettledKeys.current.delete(requestJson);
      await pullChanges();
      return result;
    },
    [http, store, queue, pullChanges, createUuid],
  );
}
