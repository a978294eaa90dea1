export const INTEGRATION_CATEGORIES = [
  'chat',
  'automation',
  'accounting',
  'payments',
  'marketing',
  'support',
  'projects',
  'documents',
  'calendar',
  'data',
  'custom',
] as const;
export type IntegrationCategory = (typeof INTEGRATION_CATEGORIES)[number];
