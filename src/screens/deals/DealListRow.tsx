import type { ReactElement } from 'react';
import { View } from 'react-native';
import { updateDeal, type Deal } from '../../api/deals';
import { Avatar } from '../../components/ui/Avatar';
import { Badge, PendingBadge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { TitleCell } from '../../components/ui/Table';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { useSaveChange } from '../../hooks/useSaveChange';
import type { LocalRow } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatWholeMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { getNextActivityBadge } from './nextActivity';

/** A lead with its qualification button, or a closed deal with its date and reason. */
export function DealListRow({ deal }: { deal: LocalRow<Deal> }): ReactElement {
  const { tw } = useTheme();
  const { can } = useSession();
  const { isCompact } = useLayout();
  const navigator = useNavigator();
  const saveChange = useSaveChange();
  const closedDate = deal.closedDate && formatDate(deal.closedDate);

  function qualifyLead(): Promise<void> {
    return saveChange(updateDeal(deal, { isLead: false }), `${deal.title} is now a deal`);
  }

  const progress = closedDate ? (
    <TitleCell title={closedDate} subtitle={deal.lostReason} />
  ) : (
    <Badge {...getNextActivityBadge(deal, new Date())} />
  );
  return (
    <ListRow
      title={deal.title}
      subtitle={joinParts([
        deal.accountName,
        ...(isCompact ? [closedDate, deal.lostReason] : [deal.ownerName]),
      ])}
      leading={!isCompact && <Avatar name={deal.ownerName} size={32} />}
      trailing={
        <>
          {deal.isPending && <PendingBadge />}
          {!isCompact && <View style={tw`w-1/3 flex-row`}>{progress}</View>}
          <Text variant="strong" style={tw.style('text-right', !isCompact && 'min-w-20')}>
            {formatWholeMoney(deal.value, deal.currency)}
          </Text>
        </>
      }
      trailingControl={
        deal.status === 'open' &&
        can('sales:edit') && (
          <Button label="Qualify" variant="tinted" onPress={qualifyLead} style={tw`mx-1`} />
        )
      }
      onPress={() => navigator.navigate('DealDetail', { dealId: deal.id })}
    />
  );
}
