import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getQuoteBadge, getQuoteTitle } from '../../components/quotes/quoteLabels';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Badge } from '../../components/ui/Badge';
import { Button, IconButton } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { joinParts } from '../../utils/text';
import { useQuoteActions, type QuoteActionOptions } from './useQuoteActions';

export function QuoteHeader(props: QuoteActionOptions): ReactElement {
  const { quote } = props;
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const today = useToday();
  const { mainAction, quickAction, menuActions } = useQuoteActions(props);
  const title = getQuoteTitle(quote);

  return (
    <View style={tw.style('gap-3', !isCompact && 'flex-row items-start')}>
      <View style={tw.style(!isCompact && 'flex-1')}>
        <View style={tw`flex-row flex-wrap items-center gap-x-2.5`}>
          <Text variant="title" role="heading" style={tw`shrink`}>
            {title}
          </Text>
          <Badge {...getQuoteBadge(quote, today)} />
        </View>
        <Text variant="caption">{joinParts([quote.accountName, quote.dealTitle])}</Text>
      </View>
      <View style={tw`flex-row gap-2`}>
        {quickAction && <IconButton {...quickAction} />}
        <ActionMenu title={title} label="Quote actions" actions={menuActions} />
        {mainAction && (
          <Button
            {...mainAction}
            variant={isCompact && quote.status !== 'pending' ? 'primary' : 'secondary'}
            style={tw.style(isCompact && 'flex-1')}
          />
        )}
      </View>
    </View>
  );
}
