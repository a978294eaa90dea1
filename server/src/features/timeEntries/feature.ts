import type { Feature } from '../../feature.ts';

export const timeEntriesFeature: Feature = { routes: [] };
