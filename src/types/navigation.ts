import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './routes/accounts';
import type { ActivityRoutes } from './routes/activities';
import type { BillRoutes } from './routes/bills';
import type { ChatRoutes } from './routes/chat';
import type { DealRoutes } from './routes/deals';
import type { GoalRoutes } from './routes/goals';
import type { ImportRoutes } from './routes/imports';
import type { InvoiceEditorRoutes } from './routes/invoiceEditor';
import type { InvoiceRoutes } from './routes/invoices';
import type { NotificationRoutes } from './routes/notifications';
import type { ProcessRoutes } from './routes/processes';
import type { ProductRoutes } from './routes/products';
import type { ProjectRoutes } from './routes/projects';
import type { QuoteRoutes } from './routes/quotes';
import type { RateRoutes } from './routes/rates';
import type { ReportRoutes } from './routes/reports';
import type { ScheduleRoutes } from './routes/schedule';
import type { SearchRoutes } from './routes/search';
import type { SettingsRoutes } from './routes/settings';
import type { TaskRoutes } from './routes/tasks';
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
  QuoteRoutes &
  ProductRoutes &
  ProcessRoutes &
  TaskRoutes &
  ScheduleRoutes &
  ChatRoutes &
  SearchRoutes &
  BillRoutes &
  ReportRoutes &
  ImportRoutes &
  TimeRoutes;

export type RouteParams = { [Name in keyof AllRoutes]: AllRoutes[Name] };
export type RouteName = keyof RouteParams;

export type ParameterlessRouteName = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never;
}[RouteName];

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
