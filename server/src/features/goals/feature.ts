import type { Feature } from '../../feature.ts';

export const goalsFeature: Feature = { routes: [] };
