import type { Feature } from '../../feature.ts';

export const maintenanceFeature: Feature = { routes: [] };
