import type { AppFeature } from '../../types/feature';

export const importsFeature: AppFeature = {};
