import Building from 'lucide-react-native/icons/building-complex';
import { getAccountListQuery } from '../../api/accounts';
import { getContactListQuery } from '../../api/contacts';
import { getMemberListQuery } from '../../api/members';
import { AccountFormDialog } from '../../components/accounts/AccountFormDialog';
import type { AppFeature } from '../../types/feature';
import { AccountDetailScreen } from './AccountDetailScreen';
import { AccountsScreen } from './AccountsScreen';
import { ContactFormDialog } from './ContactFormDialog';
import { ContactsSection } from './ContactsSection';

export const accountsFeature: AppFeature = {
  screens: [
    { name: 'Accounts', component: AccountsScreen, path: 'accounts' },
    { name: 'AccountDetail', component: AccountDetailScreen, path: 'accounts/:accountId' },
  ],
  sidebarItems: [
    { route: 'Accounts', label: 'Accounts', icon: Building, section: 'Sales', order: 20 },
  ],
  createActions: [
    {
      label: 'Account',
      icon: Building,
      dialog: AccountFormDialog,
      permission: 'accounts:edit',
      order: 20,
    },
  ],
  accountSections: [{ component: ContactsSection, order: 10 }],
  rowEditors: { accounts: AccountFormDialog, contacts: ContactFormDialog },
  getPrefetchQueries: () => [
    getAccountListQuery({}),
    getContactListQuery({}),
    getMemberListQuery({ active: 'true' }),
  ],
};
