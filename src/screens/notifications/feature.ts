import type { AppFeature } from '../../types/feature';

export const notificationsFeature: AppFeature = {};
