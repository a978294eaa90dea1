import type { Feature } from '../../feature.ts';

export const tasksFeature: Feature = { routes: [] };
