import type { Feature } from '../../feature.ts';

export const allocationsFeature: Feature = { routes: [] };
