import type { Feature } from '../../feature.ts';

export const productsFeature: Feature = { routes: [] };
