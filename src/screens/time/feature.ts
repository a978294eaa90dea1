import type { AppFeature } from '../../types/feature';

export const timeFeature: AppFeature = {};
