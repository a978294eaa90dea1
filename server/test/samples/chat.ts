import { createChannel, postMessage } from '../factories/chat.ts';

export const samples = {
  channel: ({ manager }) => createChannel(manager),
  message: async ({ manager, getSample }) => postMessage(manager, await getSample('channel')),
};

export const overrides = {
  createMessage: () => ({ body: { body: 'Hello' } }),
};
