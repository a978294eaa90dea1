import type { AppFeature } from '../../types/feature';

export const goalsFeature: AppFeature = {};
