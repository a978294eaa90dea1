import type { AppFeature } from '../../types/feature';

export const boardsFeature: AppFeature = {};
