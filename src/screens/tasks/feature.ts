import type { AppFeature } from '../../types/feature';

export const tasksFeature: AppFeature = {};
