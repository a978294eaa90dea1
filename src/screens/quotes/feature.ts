import type { AppFeature } from '../../types/feature';

export const quotesFeature: AppFeature = {};
