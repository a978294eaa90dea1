import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getExchangeRateListQuery, type ExchangeRate } from '../../api/rates';
import { ImportButton } from '../../components/imports/ImportButton';
import { FixedPage, ScrollPage } from '../../components/layout/Page';
import { SplitView } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/states/PagedList';
import { Card, GroupHeader } from '../../components/ui/Card';
import { SearchInput } from '../../components/ui/Input';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearch } from '../../hooks/useSearch';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../utils/dates';
import { CurrentRatesCard } from './CurrentRatesCard';
import { ExchangeRateFormDialog } from './ExchangeRateFormDialog';
import { RateRow } from './RateRow';

export function ExchangeRatesScreen(): ReactElement {
  const { tw } = useTheme();
  const { baseCurrency } = useSession().workspace;
  const { isWide } = useLayout();
  const today = useToday();
  const { inputProps, search } = useSearch();
  const rates = usePagedQuery(getExchangeRateListQuery({ search }), { keepsPreviousData: true });
  const [openForm, setOpenForm] = useState<{ row?: ExchangeRate }>();
  const createAction = { label: 'New rate', icon: Plus, onPress: () => setOpenForm({}) };

  function renderRate(rate: ExchangeRate, index: number): ReactElement {
    const startsDay = rates.data?.[index - 1]?.date !== rate.date;
    return (
      <>
        {startsDay && <GroupHeader title={formatRelativeDate(rate.date, today)} />}
        <RateRow {...rate} onPress={() => setOpenForm({ row: rate })} />
      </>
    );
  }

  const table = (
    <Card style={tw`flex-1`}>
      <View style={tw`p-3`}>
        <SearchInput placeholder="Search currencies" {...inputProps} />
      </View>
      <PagedList
        query={rates}
        subject="rates"
        search={search}
        renderItem={renderRate}
        empty={{
          icon: ArrowLeftRight,
          title: 'No exchange rates yet',
          message: 'Rates that you enter here are offered on deals, bills and invoices.',
          action: { ...createAction, label: 'Add first rate' },
          children: <ImportButton kind="rates" />,
        }}
      />
    </Card>
  );
  const currentRates = (
    <ScrollPage isPane>
      <CurrentRatesCard />
    </ScrollPage>
  );

  return (
    <Screen
      title="Exchange rates"
      subtitle={`What other currencies are worth in ${baseCurrency}`}
      primaryAction={createAction}
    >
      <FixedPage>{isWide ? <SplitView list={currentRates} detail={table} /> : table}</FixedPage>
      {openForm && (
        <ExchangeRateFormDialog row={openForm.row} onClose={() => setOpenForm(undefined)} />
      )}
    </Screen>
  );
}
