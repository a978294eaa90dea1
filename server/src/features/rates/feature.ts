import type { Feature } from '../../feature.ts';

export const ratesFeature: Feature = { routes: [] };
