import type { AppFeature } from '../../types/feature';

export const settingsFeature: AppFeature = {};
