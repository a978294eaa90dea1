import type { AppFeature } from '../../types/feature';

export const integrationsFeature: AppFeature = {};
