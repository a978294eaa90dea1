import type { AppFeature } from '../../types/feature';
import { InvoiceCreatorScreen } from './InvoiceCreatorScreen';
import { InvoiceEditorScreen } from './InvoiceEditorScreen';
import { ReadyToInvoiceScreen } from './ReadyToInvoiceScreen';

export const invoiceEditorFeature: AppFeature = {
  screens: [
    {
      name: 'ReadyToInvoice',
      component: ReadyToInvoiceScreen,
      path: 'ready-to-invoice',
      permission: 'invoices:edit',
    },
    {
      name: 'InvoiceCreator',
      component: InvoiceCreatorScreen,
      path: 'new-invoice',
      permission: 'invoices:edit',
    },
    {
      name: 'InvoiceEditor',
      component: InvoiceEditorScreen,
      path: 'invoices/:invoiceId/edit',
      permission: 'invoices:edit',
    },
  ],
};
