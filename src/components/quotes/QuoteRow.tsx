import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { QuoteListItem } from '../../api/quotes';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { getQuoteBadge } from './quoteLabels';

interface QuoteRowProps {
  quote: QuoteListItem;
  /** For a list of one deal's quotes, where the number leads. */
  isDealHidden?: boolean;
  isSelected?: boolean;
  onPress(): void;
}

export function QuoteRow({ quote, isDealHidden, ...rowProps }: QuoteRowProps): ReactElement {
  const { number, accountName, dealTitle } = quote;
  const { tw } = useTheme();
  const today = useToday();
  const validity = `Valid until ${formatShortDate(quote.validUntil, today)}`;

  return (
    <ListRow
      leading={!isDealHidden && <Avatar name={accountName} />}
      title={isDealHidden ? number : accountName}
      subtitle={isDealHidden ? validity : joinParts([number, dealTitle])}
      trailing={
        <View style={tw`items-end gap-0.5`}>
          <Text variant="strong">{formatMoney(quote.total, quote.currency)}</Text>
          <Badge {...getQuoteBadge(quote, today)} />
        </View>
      }
      {...rowProps}
    />
  );
}
