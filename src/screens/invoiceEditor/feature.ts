import type { AppFeature } from '../../types/feature';
import { InvoiceCreatorScreen } from './InvoiceCreatorScreen';
import { InvoiceEditorScreen } from './InvoiceEditorScreen';

export const invoiceEditorFeature: AppFeature = {
  screens: [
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
