import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DocumentHeader } from '../../components/lines/DocumentHeader';
import { getQuoteBadge, getQuoteTitle } from '../../components/quotes/quoteLabels';
import { Badge } from '../../components/ui/Badge';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useToday';
import { joinParts } from '../../utils/text';
import { useQuoteActions, type QuoteActionOptions } from './useQuoteActions';

export function QuoteHeader(props: QuoteActionOptions): ReactElement {
  const { quote } = props;
  const { tw } = useTheme();
  const today = useToday();
  const actions = useQuoteActions(props);
  const title = getQuoteTitle(quote);

  return (
    <DocumentHeader actions={actions} menuTitle={title} menuLabel="Quote actions">
      <View style={tw`flex-row flex-wrap items-center gap-x-2.5 gap-y-1 pb-0.5`}>
        <Text variant="title" role="heading" style={tw`shrink`}>
          {title}
        </Text>
        <Badge {...getQuoteBadge(quote, today)} />
      </View>
      <Text variant="caption">{joinParts([quote.accountName, quote.dealTitle])}</Text>
    </DocumentHeader>
  );
}
