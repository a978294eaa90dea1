import { openSyncEngine } from '../sync/syncEngine';
import { createFakeDevice, createSession } from './fakeDevice';
import { createFakeServer } from './fakeServer';

/** A sync engine against a fake server. `restartEngine` opens a new one on the same device. */
export async function openEngine(handlers = {}) {
  const session = createSession();
  const server = createFakeServer(session, handlers);
  const device = createFakeDevice(server.adapter);
  const callbacks = { saveSession: jest.fn(), endSession: jest.fn() };
  const restartEngine = () => openSyncEngine(device, session, callbacks);
  return { engine: await restartEngine(), restartEngine, server, device, session, ...callbacks };
}
