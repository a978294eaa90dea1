import type { Feature } from '../../feature.ts';

export const pipelinesFeature: Feature = { routes: [] };
