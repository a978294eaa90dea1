import type { AppFeature } from '../../types/feature';

export const ratesFeature: AppFeature = {};
