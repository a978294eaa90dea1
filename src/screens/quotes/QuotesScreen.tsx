import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getQuoteListQuery, getQuoteSummaryQuery } from '../../api/quotes';
import { FixedPage } from '../../components/layout/Page';
import { SplitView } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { QuoteRow } from '../../components/quotes/QuoteRow';
import { PagedList } from '../../components/states/PagedList';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { SearchInput } from '../../components/ui/Input';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useListExportAction } from '../../hooks/useExportAction';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../types/navigation';
import { NewQuoteDialog } from './NewQuoteDialog';
import { QuoteDetail } from './QuoteDetail';
import { describeOpenQuotes, listViewOptions, QUOTE_VIEWS } from './quoteViews';
import { usePendingQuoteCount } from './usePendingQuoteCount';

export function QuotesScreen({ navigation, route }: ScreenProps<'Quotes'>): ReactElement {
  const { tw } = useTheme();
  const { can, workspace } = useSession();
  const { isWide } = useLayout();
  const { inputProps, search } = useSearch();
  const [isCreating, setIsCreating] = useState(false);
  const opensInbox = usePendingQuoteCount() > 0 && !search;
  const view = route.params?.view ?? (opensInbox ? 'pending' : 'all');
  // A deep link can carry any text as `view`.
  const { filter, empty } = QUOTE_VIEWS[view] ?? QUOTE_VIEWS.all;

  const quotes = usePagedQuery(getQuoteListQuery({ ...filter, search }), {
    keepsPreviousData: true,
  });
  const summary = useApiQuery(getQuoteSummaryQuery()).data;
  const selectedId = isWide ? (route.params?.quoteId ?? quotes.data?.[0]?.id) : undefined;
  const exportAction = useListExportAction('quotes', { ...filter, search });
  const createAction = can('sales:edit') && {
    label: 'New quote',
    icon: Plus,
    onPress: () => setIsCreating(true),
  };
  const emptyAction = view === 'all' &&
    createAction && { ...createAction, label: 'Create first quote' };

  function openQuote(quoteId: string): void {
    if (isWide) {
      navigation.setParams({ view, quoteId });
    } else {
      navigation.navigate('QuoteDetail', { quoteId });
    }
  }

  const list = (
    <Card style={tw`flex-1`}>
      <View style={tw`p-3`}>
        <SearchInput placeholder="Search quotes" {...inputProps} />
      </View>
      <PagedList
        key={view}
        query={quotes}
        subject="quotes"
        search={search}
        empty={{ icon: FileText, action: emptyAction, ...empty }}
        renderItem={quote => (
          <QuoteRow
            quote={quote}
            isSelected={quote.id === selectedId}
            onPress={() => openQuote(quote.id)}
          />
        )}
      />
    </Card>
  );
  const detail = selectedId && (
    <QuoteDetail
      key={selectedId}
      quoteId={selectedId}
      // Pins the default selection, so that a new first row cannot replace the quote in use.
      onInteraction={() => openQuote(selectedId)}
      onDeleted={() => navigation.setParams({ quoteId: undefined })}
    />
  );

  return (
    <Screen
      title="Quotes"
      subtitle={summary && describeOpenQuotes(summary, workspace.baseCurrency)}
      primaryAction={createAction}
      menuActions={[exportAction]}
    >
      <FixedPage>
        <ChipGroup
          label="State"
          options={listViewOptions(summary)}
          value={view}
          onChange={nextView => navigation.setParams({ view: nextView, quoteId: undefined })}
        />
        <SplitView list={list} detail={detail} />
      </FixedPage>
      {isCreating && <NewQuoteDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
