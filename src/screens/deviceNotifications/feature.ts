import type { AppFeature } from '../../types/feature';

export const deviceNotificationsFeature: AppFeature = {};
