import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { Permission } from '../../server/src/domain/permissions.ts';
import type { QueryDefinition } from '../api/queries';
import type { Session } from '../context/session';
import type { Schemas, TableName, TableRow } from './api';
import type { ParameterlessRouteName, RouteName, ScreenProps } from './navigation';

export type ScreenDefinition = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** Deep link pattern, such as `accounts/:accountId`. */
    path: string;
    permission?: Permission;
  };
}[RouteName];

/** An entry that a feature adds to a shared list. Lower `order` comes first. */
export interface Contribution {
  order: number;
  permission?: Permission;
}

export interface LabelledContribution extends Contribution {
  label: string;
  icon: LucideIcon;
}

export interface SidebarItem extends LabelledContribution {
  route: ParameterlessRouteName;
  section: 'top' | 'Sales' | 'Work' | 'Finance' | 'bottom';
  /** A hook that returns the number for the item's badge. */
  useBadgeCount?: () => number;
}

export interface SettingsItem extends LabelledContribution {
  /** Identifies the page in the `Settings` route. */
  key: string;
  group: 'You' | 'Workspace' | 'Sales and projects' | 'Data';
  description: string;
  /** Fills the detail pane and scrolls by itself. */
  component: ComponentType;
}

/** An entry of the dashboard's "New" menu: a dialog to show or a route to open. */
export type CreateAction = LabelledContribution &
  ({ dialog: ComponentType<{ onClose(): void }> } | { route: ParameterlessRouteName });

export interface ProjectTab extends Contribution {
  name: string;
  component: ComponentType<{ project: Schemas['Project'] }>;
}

export interface AccountSection extends Contribution {
  component: ComponentType<{ account: Schemas['Account'] }>;
}

export interface DealSection extends Contribution {
  component: ComponentType<{
    deal: { id: string; title: string; accountId: string; accountName: string; currency: string };
  }>;
}

export interface ShellComponent extends Contribution {
  component: ComponentType;
}

export interface TopBarButton extends ShellComponent {
  /** Replaces the button on a phone when the screen has a menu, to leave room for the title. */
  menuEntry?: { label: string; icon: LucideIcon; route: ParameterlessRouteName };
}

export interface Contributions {
  sidebarItems: SidebarItem;
  settingsItems: SettingsItem;
  createActions: CreateAction;
  projectTabs: ProjectTab;
  accountSections: AccountSection;
  dealSections: DealSection;
  topBarButtons: TopBarButton;
  /** Mounted once per session, inside the navigation container; they render nothing. */
  backgroundComponents: ShellComponent;
}

/** Everything that one directory of `screens/` adds to the app. */
export type AppFeature = { [Name in keyof Contributions]?: Contributions[Name][] } & {
  screens?: ScreenDefinition[];
  /** The edit form of a table's rows, used to correct a refused change. */
  rowEditors?: { [Table in TableName]?: ComponentType<{ row: TableRow<Table>; onClose(): void }> };
  /** Queries kept in the cache for offline use. */
  getPrefetchQueries?(session: Session): QueryDefinition<unknown>[];
};
