import type { Feature } from '../../feature.ts';

export const boardsFeature: Feature = { routes: [] };
