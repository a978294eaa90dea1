import { useState, type ReactElement } from 'react';
import { getQuoteQuery } from '../../api/quotes';
import { ScrollPage } from '../../components/layout/Page';
import { MissingDataView } from '../../components/states/QueryView';
import { Card } from '../../components/ui/Card';
import { Facts } from '../../components/ui/Facts';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { ProgressCard } from './ProgressCard';
import { QuoteContent } from './QuoteContent';
import { QuoteHeader } from './QuoteHeader';
import { QuoteNotices } from './QuoteNotices';
import { QuotePreviewDialog } from './QuotePreviewDialog';
import { ResponseDialog } from './ResponseDialog';
import { ReviewPanel } from './ReviewPanel';
import { SendQuoteDialog } from './SendQuoteDialog';
import type { QuoteDialog } from './useQuoteActions';

interface QuoteDetailProps {
  quoteId: string;
  /** Called when the user opens a dialog or starts a review. */
  onInteraction?(): void;
  onDeleted(): void;
}

export function QuoteDetail({ quoteId, onInteraction, onDeleted }: QuoteDetailProps): ReactElement {
  const { tw } = useTheme();
  const { can } = useSession();
  const query = useApiQuery(getQuoteQuery(quoteId));
  const [dialog, setDialog] = useState<QuoteDialog | null>(null);
  const quote = query.data;

  function openDialog(nextDialog: QuoteDialog): void {
    setDialog(nextDialog);
    onInteraction?.();
  }

  if (!quote) {
    return (
      <Card style={tw`flex-1`}>
        <MissingDataView query={query} subject="this quote" />
      </Card>
    );
  }
  return (
    <ScrollPage isPane>
      <Card style={tw`gap-4 p-4`}>
        <QuoteHeader quote={quote} onOpenDialog={openDialog} onDeleted={onDeleted} />
        <Facts
          facts={[
            { label: 'Total with VAT', value: formatMoney(quote.total, quote.currency) },
            { label: 'Valid until', value: formatDate(quote.validUntil) },
            { label: 'Template', value: quote.templateName },
          ]}
        />
        {can('quotes:approve') && <ReviewPanel quote={quote} onStarted={onInteraction} />}
        <QuoteNotices quote={quote} />
        <QuoteContent {...quote} />
      </Card>
      <ProgressCard quote={quote} accountName={quote.accountName} />
      {dialog === 'send' && <SendQuoteDialog quote={quote} onClose={() => setDialog(null)} />}
      {dialog === 'preview' && <QuotePreviewDialog quote={quote} onClose={() => setDialog(null)} />}
      {dialog === 'response' && <ResponseDialog quote={quote} onClose={() => setDialog(null)} />}
    </ScrollPage>
  );
}
