import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './routes/accounts';
import type { ActivityRoutes } from './routes/activities';
import type { DealRoutes } from './routes/deals';
import type { GoalRoutes } from './routes/goals';
import type { InvoiceEditorRoutes } from './routes/invoiceEditor';
import type { InvoiceRoutes } from './routes/invoices';
import type { NotificationRoutes } from './routes/notifications';
import type { ProjectRoutes } from './routes/projects';
import type { RateRoutes } from './routes/rates';
import type { SettingsRoutes } from './routes/settings';
import type { TimeRoutes } from './routes/time';

type AllRoutes = { Dashboard: undefined; PendingChanges: undefined } & AccountRoutes &
  InvoiceEditorRoutes &
  InvoiceRoutes &
  ProjectRoutes &
  SettingsRoutes &
  DealRoutes &
  ActivityRoutes &
  GoalRoutes &
  NotificationRoutes &
  RateRoutes &
  TimeRoutes;

export type RouteParams = { [Name in keyof AllRoutes]: AllRoutes[Name] };
export type RouteName = keyof RouteParams;

export type ParameterlessRouteName = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never;
}[RouteName];

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
