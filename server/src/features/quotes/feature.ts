import type { Feature } from '../../feature.ts';

export const quotesFeature: Feature = { routes: [] };
