import Building from 'lucide-react-native/icons/building-complex';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { deleteDeal, getDealQuery, type Deal } from '../../api/deals';
import { hasErrorCode, UserFacingError } from '../../api/errors';
import { DealFormDialog } from '../../components/deals/DealFormDialog';
import { ScrollPage } from '../../components/layout/Page';
import { Columns } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { MissingDataView } from '../../components/states/QueryView';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useContributions } from '../../hooks/useContributions';
import { leaveScreen, useNavigator } from '../../hooks/useNavigator';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import { useSendRequest } from '../../hooks/useSendRequest';
import type { ScreenProps } from '../../types/navigation';
import { DealHistory } from './DealHistory';
import { DealSummary } from './DealSummary';

function AccountCard({ deal: { accountId, accountName } }: { deal: Deal }): ReactElement {
  const navigator = useNavigator();
  return (
    <Card>
      <ListRow
        title={accountName}
        subtitle="Account and contacts"
        leading={<IconTile icon={Building} />}
        hasChevron
        isFirst
        onPress={() => navigator.navigate('AccountDetail', { accountId })}
      />
    </Card>
  );
}

export function DealDetailScreen({ route }: ScreenProps<'DealDetail'>): ReactElement {
  const { can } = useSession();
  const { askConfirmation, showToast } = useFeedback();
  const navigator = useNavigator();
  const sendRequest = useSendRequest();
  const sections = useContributions('dealSections');
  const query = useRecordQuery(getDealQuery(route.params.dealId));
  const deal = query.data;
  // A copy, so that the form and its input stay when someone deletes the deal.
  const [editedDeal, setEditedDeal] = useState<Deal | null>(null);

  async function confirmDeletion({ id, title }: Deal): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${title}?`,
      message: 'Its activities, quotes and history are deleted with it. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteDeal(id)).catch(error => {
        throw hasErrorCode(error, 'record_in_use')
          ? new UserFacingError(
              'A deal with an order or a sent quote can’t be deleted. You can mark it as lost.',
            )
          : error;
      });
      showToast('Deal deleted');
      leaveScreen(navigator);
    }
  }

  const deleteAction = deal &&
    can('sales:edit') && {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => confirmDeletion(deal),
    };

  return (
    <Screen title={deal?.title ?? 'Deal'} subtitle={deal?.accountName} menuActions={[deleteAction]}>
      {deal ? (
        <ScrollPage>
          <DealSummary deal={deal} onEdit={() => setEditedDeal(deal)} />
          <Columns
            main={sections.map(({ component: Section, order }) => (
              <Section key={order} deal={deal} />
            ))}
            side={
              <>
                <AccountCard deal={deal} />
                <DealHistory deal={deal} />
              </>
            }
          />
        </ScrollPage>
      ) : (
        <MissingDataView query={query} subject="this deal" />
      )}
      {editedDeal && (
        <DealFormDialog row={deal ?? editedDeal} onClose={() => setEditedDeal(null)} />
      )}
    </Screen>
  );
}
