import { createApiKey, createIntegration } from '../factories/integrations.ts';

export const samples = {
  integration: ({ manager }) => createIntegration(manager),
  apiKey: ({ manager }) => createApiKey(manager),
};
