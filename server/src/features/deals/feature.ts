import type { Feature } from '../../feature.ts';

export const dealsFeature: Feature = { routes: [] };
