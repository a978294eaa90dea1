import type { AppFeature } from '../../types/feature';

export const reportsFeature: AppFeature = {};
