import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { EDITABLE_STATUSES } from '../../../server/src/domain/quotes.ts';
import { getAccountQuery } from '../../api/accounts';
import { getDealQuery } from '../../api/deals';
import { getQuoteQuery } from '../../api/quotes';
import { getQuoteTemplateListQuery } from '../../api/quoteTemplates';
import { Screen } from '../../components/layout/Screen';
import { MissingDataView } from '../../components/states/QueryView';
import { StateMessage } from '../../components/states/StateMessage';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import type { ScreenProps } from '../../types/navigation';
import { QuoteEditorForm } from './QuoteEditorForm';

export function QuoteEditorScreen({ route, navigation }: ScreenProps<'QuoteEditor'>): ReactElement {
  // A deep link can omit both parameters.
  const quoteId = route.params?.quoteId;
  const quoteQuery = useApiQuery(getQuoteQuery(quoteId ?? ''), { enabled: Boolean(quoteId) });
  const quote = quoteQuery.data;
  const dealId = quote?.dealId ?? route.params?.dealId;
  const dealQuery = useRecordQuery(getDealQuery(dealId ?? ''), { enabled: Boolean(dealId) });
  const deal = dealQuery.data;
  const accountQuery = useRecordQuery(getAccountQuery(deal?.accountId ?? ''), {
    enabled: Boolean(deal),
  });
  const account = accountQuery.data;
  const templatesQuery = usePagedQuery(getQuoteTemplateListQuery());
  const templates = templatesQuery.data;

  function openQuote(savedId: string): void {
    if (quoteId && navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('QuoteDetail', { quoteId: savedId });
    }
  }

  if (!deal || !account || !templates) {
    const queries = [...(quoteId ? [quoteQuery] : []), dealQuery, accountQuery];
    return (
      <Screen title={quoteId ? 'Edit quote' : 'New quote'}>
        <MissingDataView
          query={queries.find(query => !query.data) ?? templatesQuery}
          subject={quoteId ? 'this quote' : 'this deal'}
        />
      </Screen>
    );
  }
  if (quote && !EDITABLE_STATUSES.includes(quote.status)) {
    return (
      <Screen title="Edit quote">
        <StateMessage
          icon={Lock}
          tone="neutral"
          title="This quote has been sent"
          message="Copy it to a new draft to make changes."
          action={{ label: 'Open quote', icon: FileText, onPress: () => openQuote(quote.id) }}
        />
      </Screen>
    );
  }
  return (
    <QuoteEditorForm
      quote={quote}
      deal={deal}
      account={account}
      templates={templates}
      onSaved={openQuote}
    />
  );
}
