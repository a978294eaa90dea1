import type { AppFeature } from '../../types/feature';

export const billsFeature: AppFeature = {};
