import type { Feature } from '../../feature.ts';

export const processesFeature: Feature = { routes: [] };
