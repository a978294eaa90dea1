import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  getBillListQuery,
  getBillSummaryQuery,
  type Bill,
  type BillSummary,
} from '../../api/bills';
import { BillFormDialog } from '../../components/bills/BillFormDialog';
import { BillRow } from '../../components/bills/BillRow';
import { FixedPage } from '../../components/layout/Page';
import { SplitView } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/states/PagedList';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { SearchInput } from '../../components/ui/Input';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useListExportAction } from '../../hooks/useExportAction';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearch } from '../../hooks/useSearch';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../types/navigation';
import { formatWholeMoney } from '../../utils/numbers';
import { BillDetail } from './BillDetail';
import { BillFilterBar } from './BillFilterBar';
import { BillTotals } from './BillTotals';
import { buildScopeFilter, getViewDefinition } from './billViews';

function describeUnpaid({ unpaidTotal, currency }: BillSummary, isCompanyView: boolean): string {
  const amountText = Number(unpaidTotal) > 0 ? formatWholeMoney(unpaidTotal, currency) : 'Nothing';
  return `${amountText} ${isCompanyView ? 'to pay' : 'owed to you'}`;
}

export function BillsScreen({ navigation, route }: ScreenProps<'Bills'>): ReactElement {
  const params = route.params ?? {};
  const { tw } = useTheme();
  const { can } = useSession();
  const { isWide, isCompact } = useLayout();
  const { inputProps, search } = useSearch();
  const [newKind, setNewKind] = useState<Bill['kind']>();

  const isCompanyView = can('bills:edit');
  const companyTitle = isCompact ? 'Bills' : 'Bills & expenses';
  const view = getViewDefinition(params);
  const filter = { ...buildScopeFilter(params), ...view.filter, search };
  const bills = usePagedQuery(getBillListQuery(filter, useToday()), { keepsPreviousData: true });
  const summary = useApiQuery(getBillSummaryQuery(buildScopeFilter(params))).data;
  const selectedId = isWide ? (params.billId ?? bills.data?.[0]?.id) : undefined;
  const exportAction = useListExportAction('bills', filter);
  const expenseAction = {
    label: 'New expense',
    icon: Camera,
    onPress: () => setNewKind('expense'),
  };

  function selectBill(billId: string | undefined): void {
    navigation.setParams({ billId });
  }

  function openBill(billId: string): void {
    if (isWide) {
      selectBill(billId);
    } else {
      navigation.navigate('BillDetail', { billId });
    }
  }

  const list = (
    <Card style={tw`flex-1`}>
      <View style={tw`flex-row items-center gap-2 p-3`}>
        <View style={tw`flex-1`}>
          <SearchInput placeholder="Search suppliers" {...inputProps} />
        </View>
        {isCompanyView && (
          <Button
            label="New bill"
            icon={Plus}
            variant="tinted"
            onPress={() => setNewKind('bill')}
          />
        )}
      </View>
      <BillTotals filter={filter} />
      <PagedList
        key={`${params.view}:${params.month}`}
        query={bills}
        subject="bills and expenses"
        search={search}
        empty={{
          icon: Wallet,
          title: view.emptyTitle,
          message: view.emptyMessage,
          action: !params.view && { ...expenseAction, label: 'Add an expense' },
        }}
        renderItem={bill => (
          <BillRow
            bill={bill}
            projectId={params.projectId}
            isSelected={bill.id === selectedId}
            onPress={() => openBill(bill.id)}
          />
        )}
      />
    </Card>
  );
  const detail = selectedId ? (
    <BillDetail
      key={selectedId}
      billId={selectedId}
      // Pins the default selection, so that a new first row cannot unmount an open form.
      onEditorOpened={() => selectBill(selectedId)}
      onDeleted={() => selectBill(undefined)}
    />
  ) : null;

  return (
    <Screen
      title={isCompanyView ? companyTitle : 'Expenses'}
      subtitle={summary && describeUnpaid(summary, isCompanyView)}
      primaryAction={expenseAction}
      menuActions={[exportAction]}
    >
      <FixedPage>
        <BillFilterBar
          params={params}
          summary={summary}
          onChange={changes => navigation.setParams({ ...changes, billId: undefined })}
        />
        <SplitView list={list} detail={detail} />
      </FixedPage>
      {newKind && (
        <BillFormDialog
          kind={newKind}
          onCreated={selectBill}
          onClose={() => setNewKind(undefined)}
        />
      )}
    </Screen>
  );
}
