import type { AppFeature } from '../../types/feature';

export const invoicesFeature: AppFeature = {};
