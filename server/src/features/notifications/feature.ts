import type { Feature } from '../../feature.ts';
import { listNotificationsByIds } from './queries.ts';
import { notificationRoutes } from './routes.ts';
import { notificationSchema } from './schemas.ts';

export const notificationsFeature: Feature = {
  routes: notificationRoutes,
  syncSources: [
    {
      table: 'notifications',
      permission: 'workspace:use',
      schema: notificationSchema,
      listByIds: listNotificationsByIds,
    },
  ],
};
