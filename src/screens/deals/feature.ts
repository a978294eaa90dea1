import type { AppFeature } from '../../types/feature';

export const dealsFeature: AppFeature = {};
