export interface NotificationRoutes {
  Notifications: undefined;
}
