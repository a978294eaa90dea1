import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sprout from 'lucide-react-native/icons/sprout';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { getDealHistoryQuery, type Deal, type DealEvent } from '../../api/deals';
import { hasErrorCode } from '../../api/errors';
import { QueryView } from '../../components/states/QueryView';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { LocalRow } from '../../types/api';
import { formatInstant } from '../../utils/dates';
import { joinParts } from '../../utils/text';

function EventRow({ event }: { event: DealEvent }): ReactElement {
  const { stageName, lostReason } = event;
  const appearanceByType = {
    created: { title: `Added to ${stageName}`, icon: Plus, tone: 'neutral' },
    moved: { title: `Moved to ${stageName}`, icon: ArrowRight, tone: 'accent' },
    qualified: { title: 'Qualified as a deal', icon: BadgeCheck, tone: 'info' },
    unqualified: { title: 'Changed back to a lead', icon: Sprout, tone: 'info' },
    won: { title: 'Won', icon: Trophy, tone: 'success' },
    lost: { title: `Lost: ${lostReason}`, icon: X, tone: 'danger' },
    reopened: { title: `Reopened in ${stageName}`, icon: RotateCcw, tone: 'neutral' },
  } as const;
  const { title, icon, tone } = appearanceByType[event.type];
  return (
    <ListRow
      title={title}
      subtitle={joinParts([event.memberName, formatInstant(event.createdAt)])}
      leading={<IconTile icon={icon} tone={tone} />}
    />
  );
}

export function DealHistory({ deal }: { deal: LocalRow<Deal> }): ReactElement {
  const { tw } = useTheme();
  const history = useApiQuery(getDealHistoryQuery(deal.id));
  const isUnavailable =
    !history.data && (history.isPaused || hasErrorCode(history.error, 'not_found'));
  return (
    <Card>
      <CardHeader title="History" />
      {isUnavailable ? (
        <Text color="secondary" style={tw`px-4 pb-4`}>
          The history shows once this device has synced.
        </Text>
      ) : (
        <QueryView query={history} subject="the history" skeletonRowCount={2}>
          {({ items }) => items.map(event => <EventRow key={event.id} event={event} />)}
        </QueryView>
      )}
    </Card>
  );
}
