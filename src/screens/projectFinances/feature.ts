import type { AppFeature } from '../../types/feature';

export const projectFinancesFeature: AppFeature = {};
