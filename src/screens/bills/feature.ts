import Receipt from 'lucide-react-native/icons/receipt';
import Wallet from 'lucide-react-native/icons/wallet';
import { getBillListQuery, getBillSummaryQuery } from '../../api/bills';
import { BillFormDialog, ExpenseFormDialog } from '../../components/bills/BillFormDialog';
import type { AppFeature } from '../../types/feature';
import { getDateInTimeZone } from '../../utils/dates';
import { BillDetailScreen } from './BillDetailScreen';
import { BillsScreen } from './BillsScreen';
import { SplitEditorScreen } from './SplitEditorScreen';

export const billsFeature: AppFeature = {
  screens: [
    { name: 'Bills', component: BillsScreen, path: 'bills' },
    { name: 'BillDetail', component: BillDetailScreen, path: 'bills/:billId' },
    { name: 'BillSplits', component: SplitEditorScreen, path: 'bills/:billId/splits' },
  ],
  sidebarItems: [
    { route: 'Bills', label: 'Bills & expenses', icon: Wallet, section: 'Finance', order: 20 },
  ],
  createActions: [
    { label: 'Expense', icon: Wallet, dialog: ExpenseFormDialog, order: 47 },
    { label: 'Bill', icon: Receipt, dialog: BillFormDialog, permission: 'bills:edit', order: 77 },
  ],
  rowEditors: { bills: BillFormDialog },
  getPrefetchQueries: ({ workspace }) => [
    getBillListQuery({}, getDateInTimeZone(new Date(), workspace.timeZone)),
    getBillSummaryQuery({}),
  ],
};
