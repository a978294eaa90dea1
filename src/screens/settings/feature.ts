import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { AppFeature } from '../../types/feature';
import { CompanyPage } from './CompanyPage';
import { MembersPage } from './MembersPage';
import { ProfilePage } from './ProfilePage';
import { SecurityPage } from './SecurityPage';
import { SettingsScreen } from './SettingsScreen';

export const settingsFeature: AppFeature = {
  screens: [{ name: 'Settings', component: SettingsScreen, path: 'settings/:page?' }],
  sidebarItems: [
    { route: 'Settings', label: 'Settings', icon: Settings, section: 'bottom', order: 10 },
  ],
  settingsItems: [
    {
      key: 'profile',
      group: 'You',
      label: 'Profile',
      description: 'Your name and the app’s theme',
      icon: UserRound,
      component: ProfilePage,
      order: 1,
    },
    {
      key: 'security',
      group: 'You',
      label: 'Security',
      description: 'Password and signed-in devices',
      icon: KeyRound,
      component: SecurityPage,
      order: 2,
    },
    {
      key: 'company',
      group: 'Workspace',
      label: 'Company',
      description: 'Details, logo, invoicing and currency',
      icon: Building,
      component: CompanyPage,
      permission: 'settings:edit',
      order: 3,
    },
    {
      key: 'members',
      group: 'Workspace',
      label: 'Members',
      description: 'Invitations, roles and rates',
      icon: Users,
      component: MembersPage,
      permission: 'settings:edit',
      order: 4,
    },
  ],
};
