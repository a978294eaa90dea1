import type { Feature } from '../../feature.ts';

export const timeOffFeature: Feature = { routes: [] };
