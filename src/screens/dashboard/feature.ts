import type { AppFeature } from '../../types/feature';

export const dashboardFeature: AppFeature = {};
