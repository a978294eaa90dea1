import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { getInvoiceListQuery, getInvoiceSummaryQuery } from '../../api/invoices';
import { hasPermission } from '../../../server/src/domain/permissions.ts';
import type { AppFeature } from '../../types/feature';
import { InvoiceDetailScreen } from './InvoiceDetailScreen';
import { InvoicesScreen } from './InvoicesScreen';
import { InvoicesSection } from './InvoicesSection';

const permission = 'invoices:read';

export const invoicesFeature: AppFeature = {
  screens: [
    { name: 'Invoices', component: InvoicesScreen, path: 'invoices', permission },
    {
      name: 'InvoiceDetail',
      component: InvoiceDetailScreen,
      path: 'invoices/:invoiceId',
      permission,
    },
  ],
  sidebarItems: [
    {
      route: 'Invoices',
      label: 'Invoices',
      icon: ReceiptText,
      section: 'Finance',
      order: 10,
      permission,
    },
  ],
  accountSections: [{ component: InvoicesSection, order: 40, permission }],
  getPrefetchQueries: ({ member }) =>
    hasPermission(member.role, permission)
      ? [getInvoiceListQuery({}), getInvoiceSummaryQuery({})]
      : [],
};
