import { createAccount, updateAccount } from '../api/accounts';
import { RequestError } from '../api/errors';
import { createRefusal } from '../testing/fakeServer';
import { openEngine } from '../testing/openEngine';

const ACCOUNT = { id: 'account-1', name: 'Halden Foods' };
const EDIT_ROUTE = 'PATCH /accounts/account-1';

async function enqueueRefusedChange(engine, change) {
  await engine.queue.enqueueChange(change);
  await engine.queue.flush();
  return engine.store.getState().queue.changes[0];
}

async function openWithRefusedAttachment() {
  const context = await openEngine({ 'POST /accounts': createRefusal(400, 'invalid_input') });
  const { files } = context.device;
  files.keepFile.mockImplementation(async file => ({ uri: `kept/${file.uri}` }));
  files.uploadFile.mockResolvedValue({ status: 201, text: '{"id":"file-1"}' });
  const attachment = { file: { uri: 'first.jpg' }, field: 'fileId' };
  const change = await enqueueRefusedChange(context.engine, {
    ...createAccount(ACCOUNT),
    attachment,
  });
  return { ...context, files, change };
}

test('retrying a refused edit does not undo a later edit of the same field', async () => {
  const { engine, server } = await openEngine({ [EDIT_ROUTE]: createRefusal(403, 'forbidden') });
  await enqueueRefusedChange(engine, updateAccount(ACCOUNT, { city: 'Turku', phone: '123' }));
  server.handlers[EDIT_ROUTE] = ACCOUNT;
  await engine.queue.saveChange(updateAccount(ACCOUNT, { city: 'Oulu', note: 'Moved' }));

  await engine.queue.resendChange(engine.store.getState().queue.changes[0]);

  expect(server.getRequests(EDIT_ROUTE).at(-1).body).toEqual({ city: 'Oulu', phone: '123' });
});

test('a correction with another file keeps that file and removes the earlier one', async () => {
  const { engine, files, change } = await openWithRefusedAttachment();
  const attachment = { file: { uri: 'second.jpg' }, field: 'fileId' };

  await Promise.allSettled([engine.queue.resendChange({ ...change, attachment })]);

  expect(engine.store.getState().queue.changes[0].attachment.file.uri).toBe('kept/second.jpg');
  expect(files.removeFile.mock.calls).toEqual([[{ uri: 'kept/first.jpg' }]]);
});

test('a retry that is refused again leaves the kept file in place', async () => {
  const { engine, files, change } = await openWithRefusedAttachment();

  await Promise.allSettled([engine.queue.resendChange(change)]);

  expect(files.removeFile).not.toHaveBeenCalled();
});

test('discarding a change removes its kept file', async () => {
  const { engine, files, change } = await openWithRefusedAttachment();

  await engine.queue.discardChange(change);

  expect(files.removeFile).toHaveBeenCalledWith({ uri: 'kept/first.jpg' });
});

test('a change whose kept file has vanished is refused instead of blocking the queue', async () => {
  const { engine, files, change } = await openWithRefusedAttachment();
  files.uploadFile.mockRejectedValue(new RequestError({ code: 'file_missing', status: 410 }));

  const resending = engine.queue.resendChange(change);

  await expect(resending).rejects.toMatchObject({ failure: { code: 'file_missing' } });
});
