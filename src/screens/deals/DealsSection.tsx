import { useState, type ReactElement } from 'react';
import type { Account } from '../../api/accounts';
import { getDealListQuery } from '../../api/deals';
import { DealFormDialog } from '../../components/deals/DealFormDialog';
import { getDealBadge } from '../../components/deals/dealLabels';
import { SectionCard } from '../../components/states/SectionCard';
import { Badge, PendingBadge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatWholeMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

export function DealsSection({ account }: { account: Account }): ReactElement {
  const canEdit = useSession().can('sales:edit');
  const navigator = useNavigator();
  const deals = usePagedQuery(getDealListQuery({ accountId: account.id }));
  const [isCreating, setIsCreating] = useState(false);
  const openFirstDeals = deals.data && [
    ...deals.data.filter(deal => deal.status === 'open'),
    ...deals.data.filter(deal => deal.status !== 'open'),
  ];
  return (
    <>
      <SectionCard
        title="Deals"
        query={{ ...deals, data: openFirstDeals }}
        emptyMessage="No deals yet."
        addAction={canEdit && { label: 'Add deal', onPress: () => setIsCreating(true) }}
        renderItem={deal => (
          <ListRow
            title={deal.title}
            subtitle={joinParts([formatWholeMoney(deal.value, deal.currency), deal.ownerName])}
            trailing={deal.isPending ? <PendingBadge /> : <Badge {...getDealBadge(deal)} />}
            hasChevron
            onPress={() => navigator.navigate('DealDetail', { dealId: deal.id })}
          />
        )}
      />
      {isCreating && <DealFormDialog account={account} onClose={() => setIsCreating(false)} />}
    </>
  );
}
