import type { AppFeature } from '../../types/feature';

export const exportsFeature: AppFeature = {};
