import type { ReactElement } from 'react';
import type { Account } from '../../api/accounts';
import { getInvoiceListQuery } from '../../api/invoices';
import { InvoiceRow } from '../../components/invoices/InvoiceRow';
import { SectionCard } from '../../components/states/SectionCard';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function InvoicesSection({ account }: { account: Account }): ReactElement {
  const navigator = useNavigator();
  const canCreate = useSession().can('invoices:edit') && !account.archived;
  const invoices = usePagedQuery(getInvoiceListQuery({ accountId: account.id }));
  return (
    <SectionCard
      title="Invoices"
      query={invoices}
      emptyMessage="No invoices yet."
      addAction={
        canCreate && {
          label: 'New invoice',
          onPress: () => navigator.navigate('InvoiceCreator', { accountId: account.id }),
        }
      }
      renderItem={invoice => (
        <InvoiceRow
          invoice={invoice}
          isAccountHidden
          onPress={() => navigator.navigate('InvoiceDetail', { invoiceId: invoice.id })}
        />
      )}
    />
  );
}
