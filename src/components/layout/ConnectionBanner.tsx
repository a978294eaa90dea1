import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { useStoreSelector } from '../../store/store';
import type { Tone } from '../../theme/palette';
import { formatCount } from '../../utils/numbers';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface BannerProps {
  icon: LucideIcon;
  tone: Tone;
  message: string;
  detail: string;
}

function Banner({ icon, tone, message, detail }: BannerProps): ReactElement {
  const { tw } = useTheme();
  const { pagePadding } = useLayout();
  const navigator = useNavigator();
  return (
    <Touchable
      label={`${message} ${detail}`.trim()}
      onPress={() => navigator.navigate('PendingChanges')}
      style={[
        tw`min-h-11 flex-row items-center gap-2.5 py-1 bg-${tone}-tint`,
        { paddingHorizontal: pagePadding },
      ]}
    >
      <Icon icon={icon} color={tone} size={16} />
      <Text variant="strong" color={tone} style={tw`flex-1`}>
        {message}
      </Text>
      <Text variant="strong" color={tone}>
        {detail}
      </Text>
    </Touchable>
  );
}

/** Says that the device is offline, the server is failing or a change was refused. */
export function ConnectionBanner(): ReactElement {
  const { isOnline, isServerFailing } = useStoreSelector(state => state.connection);
  const changes = useStoreSelector(state => state.queue.changes);
  const refusedCount = changes.filter(change => change.refusal).length;
  const waitingCount = changes.length - refusedCount;
  const waitingText = waitingCount > 0 ? `${waitingCount} waiting` : '';

  return (
    <>
      {!isOnline && (
        <Banner
          icon={CloudOff}
          tone="warning"
          message="Offline – changes will sync"
          detail={waitingText}
        />
      )}
      {isOnline && isServerFailing && (
        <Banner
          icon={CloudAlert}
          tone="warning"
          message="The server isn’t answering – trying again"
          detail={waitingText}
        />
      )}
      {refusedCount > 0 && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          message={`${formatCount(refusedCount, 'change')} couldn’t be saved`}
          detail="Review"
        />
      )}
    </>
  );
}
