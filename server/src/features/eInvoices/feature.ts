import type { Feature } from '../../feature.ts';

export const eInvoicesFeature: Feature = { routes: [] };
