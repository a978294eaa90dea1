import type { Feature } from '../../feature.ts';

export const invoicesFeature: Feature = { routes: [] };
