import type { AppFeature } from '../../types/feature';

export const searchFeature: AppFeature = {};
