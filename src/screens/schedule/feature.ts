import type { AppFeature } from '../../types/feature';

export const scheduleFeature: AppFeature = {};
