import type { Feature } from '../../feature.ts';

export const billsFeature: Feature = { routes: [] };
