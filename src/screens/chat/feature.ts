import type { AppFeature } from '../../types/feature';

export const chatFeature: AppFeature = {};
