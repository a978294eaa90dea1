import type { Feature } from '../../feature.ts';

export const integrationsFeature: Feature = { routes: [] };
