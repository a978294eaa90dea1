import type { Session } from '../context/session';
import type { DeviceServices } from '../services/deviceServices';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

/**
 * Calls `onNotification` after each connect, each commit in the workspace, and when the server
 * ends the session. Returns a function that closes the socket.
 */
export function openChangeSocket(
  { createSocket }: DeviceServices,
  { serverUrl, token }: Session,
  onNotification: () => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connectSocket(): void {
    socket = createSocket(`${serverUrl.replace(/^http/, 'ws')}/socket`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      onNotification();
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE) {
        onNotification();
      }
      reconnectTimer = setTimeout(connectSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
