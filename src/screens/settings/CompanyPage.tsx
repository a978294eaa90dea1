import type { ReactElement } from 'react';
import { deleteWorkspace } from '../../api/workspace';
import { ScrollPage } from '../../components/layout/Page';
import { useSession } from '../../context/session';
import { formatCount, formatNumber } from '../../utils/numbers';
import { getCountryName } from '../../utils/regions';
import { joinParts } from '../../utils/text';
import { CompanyFormDialog } from './CompanyFormDialog';
import { DeletionCard } from './DeletionCard';
import { EditableCard } from './EditableCard';
import { InvoicingFormDialog } from './InvoicingFormDialog';
import { LogoCard } from './LogoCard';
import { formatTimeZone, RegionFormDialog } from './RegionFormDialog';

export function CompanyPage(): ReactElement {
  const { workspace } = useSession();
  const locality = joinParts([workspace.postalCode, workspace.city], ' ');
  return (
    <ScrollPage isPane>
      <EditableCard
        title="Company details"
        subtitle="Printed on your invoices"
        editor={CompanyFormDialog}
        facts={[
          { label: 'Workspace name', value: workspace.name },
          { label: 'Legal name', value: workspace.legalName },
          { label: 'VAT ID', value: workspace.vatId },
          { label: 'Address', value: joinParts([workspace.street, locality], '\n') },
          { label: 'Country', value: workspace.country && getCountryName(workspace.country) },
          { label: 'Billing e-mail', value: workspace.billingEmail },
        ]}
      />
      <LogoCard />
      <EditableCard
        title="Invoicing"
        subtitle="Bank details and defaults for new invoices"
        editor={InvoicingFormDialog}
        facts={[
          { label: 'IBAN', value: workspace.iban },
          { label: 'BIC', value: workspace.bic },
          { label: 'Default VAT', value: `${formatNumber(workspace.defaultVatPct, 4)}%` },
          { label: 'Payment terms', value: formatCount(workspace.paymentTermDays, 'day') },
          { label: 'Number prefix', value: workspace.invoicePrefix },
          { label: 'Next number', value: String(workspace.nextInvoiceNumber) },
        ]}
      />
      <EditableCard
        title="Currency and time zone"
        editor={RegionFormDialog}
        facts={[
          { label: 'Base currency', value: workspace.baseCurrency },
          { label: 'Time zone', value: formatTimeZone(workspace.timeZone) },
        ]}
      />
      <DeletionCard
        label="Delete workspace"
        summary="Removes everything, for everyone"
        title={`Delete ${workspace.name}?`}
        consequences="Every account, project, time entry, invoice and file is deleted, and so is every member’s sign-in. Keep copies of the invoices that the law requires first."
        successMessage="The workspace was deleted"
        createRequest={deleteWorkspace}
      />
    </ScrollPage>
  );
}
