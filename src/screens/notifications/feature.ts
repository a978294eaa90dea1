import { getNotificationListQuery } from '../../api/notifications';
import type { AppFeature } from '../../types/feature';
import { NotificationBell } from './NotificationBell';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationsFeature: AppFeature = {
  screens: [{ name: 'Notifications', component: NotificationsScreen, path: 'notifications' }],
  topBarButtons: [{ component: NotificationBell, order: 20 }],
  getPrefetchQueries: () => [getNotificationListQuery({})],
};
