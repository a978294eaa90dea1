import type { AppFeature } from '../../types/feature';

export const projectsFeature: AppFeature = {};
