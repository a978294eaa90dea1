import type { AppFeature } from '../../types/feature';

export const processesFeature: AppFeature = {};
