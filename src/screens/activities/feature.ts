import type { AppFeature } from '../../types/feature';

export const activitiesFeature: AppFeature = {};
