import type { Feature } from '../../feature.ts';

export const activitiesFeature: Feature = { routes: [] };
