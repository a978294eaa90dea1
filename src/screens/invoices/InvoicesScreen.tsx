import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getInvoiceListQuery, getInvoiceSummaryQuery } from '../../api/invoices';
import { FixedPage } from '../../components/layout/Page';
import { SplitView } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { SearchInput } from '../../components/ui/Input';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useListExportAction } from '../../hooks/useExportAction';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../types/navigation';
import { InvoiceDetail } from './InvoiceDetail';
import { InvoiceFilterBar } from './InvoiceFilterBar';
import { InvoiceList } from './InvoiceList';
import { buildInvoiceFilter, describeReceivables } from './listFilters';

export function InvoicesScreen({ navigation, route }: ScreenProps<'Invoices'>): ReactElement {
  const params = route.params ?? {};
  const { accountId, projectId } = params;
  const { tw } = useTheme();
  const { can } = useSession();
  const { isWide } = useLayout();
  const { inputProps, search } = useSearch();

  const filter = buildInvoiceFilter(params, search);
  const invoices = usePagedQuery(getInvoiceListQuery(filter), { keepsPreviousData: true });
  const summary = useApiQuery(getInvoiceSummaryQuery({ accountId, projectId })).data;
  const firstInvoice = invoices.data?.[0];
  const selectedId = isWide ? (params.invoiceId ?? firstInvoice?.id) : undefined;
  const exportAction = useListExportAction('invoices', filter);
  const createAction = can('invoices:edit') && {
    label: 'New invoice',
    icon: Plus,
    onPress: () => navigation.navigate('InvoiceCreator', { accountId, projectId }),
  };

  function openInvoice(invoiceId: string): void {
    if (isWide) {
      navigation.setParams({ invoiceId });
    } else {
      navigation.navigate('InvoiceDetail', { invoiceId });
    }
  }

  const list = (
    <Card style={tw`flex-1`}>
      <View style={tw`p-3`}>
        <SearchInput placeholder="Search by number or account" {...inputProps} />
      </View>
      <InvoiceList
        query={invoices}
        filter={filter}
        selectedId={selectedId}
        createAction={createAction}
        onOpen={openInvoice}
      />
    </Card>
  );
  const detail = selectedId ? (
    <InvoiceDetail
      key={selectedId}
      invoiceId={selectedId}
      // Pins the default selection, so that a new first row cannot unmount an open form.
      onDialogOpened={() => openInvoice(selectedId)}
      onDeleted={() => navigation.setParams({ invoiceId: undefined })}
    />
  ) : null;

  return (
    <Screen
      title="Invoices"
      subtitle={summary && describeReceivables(summary)}
      primaryAction={createAction}
      menuActions={[
        can('invoices:edit') && {
          label: 'Ready to invoice',
          icon: ListChecks,
          onPress: () => navigation.navigate('ReadyToInvoice', {}),
        },
        exportAction,
      ]}
    >
      <FixedPage>
        <InvoiceFilterBar
          params={params}
          summary={summary}
          firstInvoice={firstInvoice}
          onChange={changes => navigation.setParams({ ...changes, invoiceId: undefined })}
        />
        <SplitView list={list} detail={detail} />
      </FixedPage>
    </Screen>
  );
}
