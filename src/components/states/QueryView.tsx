import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { describeError } from '../../api/errorMessages';
import { hasErrorCode } from '../../api/errors';
import { useTheme } from '../../context/theme';
import type { DataState } from '../../hooks/useApiQuery';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

export function NotAllowedMessage({ children }: PropsWithChildren): ReactElement {
  return (
    <StateMessage
      icon={Lock}
      tone="neutral"
      title="Not allowed"
      message="Your role can’t open this. Ask a manager if you need it."
    >
      {children}
    </StateMessage>
  );
}

function OfflineLine({ message }: { message: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2.5 px-4 pb-4 pt-2`}>
      <Icon icon={CloudOff} color="secondary" size={16} />
      <Text color="secondary" style={tw`flex-1`}>
        {message}
      </Text>
    </View>
  );
}

interface MissingDataViewProps {
  query: DataState<unknown>;
  /** Completes "Couldn’t load …", such as `invoices` or `this account`. */
  subject: string;
  /** Set for a section of a page, whose offline state is then a single line. */
  skeletonRowCount?: number;
}

/** The state of a query that has no data: offline, removed, not allowed, failed or loading. */
export function MissingDataView({
  query,
  subject,
  skeletonRowCount,
}: MissingDataViewProps): ReactElement {
  const { error, isPaused, refetch } = query;
  if (hasErrorCode(error, 'forbidden')) {
    return <NotAllowedMessage />;
  }
  if (hasErrorCode(error, 'not_found')) {
    const message = `It looks like ${subject} has been deleted.`;
    return <StateMessage icon={SearchX} tone="neutral" title="Removed" message={message} />;
  }
  if (isPaused) {
    const message = `Connect to load ${subject}.`;
    return skeletonRowCount ? (
      <OfflineLine message={message} />
    ) : (
      <StateMessage icon={CloudOff} tone="warning" title="You’re offline" message={message} />
    );
  }
  if (error) {
    return (
      <StateMessage
        icon={CloudAlert}
        tone="danger"
        title={`Couldn’t load ${subject}`}
        message={describeError(error)}
      >
        <Button label="Try again" icon={RefreshCw} onPress={() => refetch()} />
      </StateMessage>
    );
  }
  return <Skeleton rowCount={skeletonRowCount} />;
}

interface QueryViewProps<Data> extends MissingDataViewProps {
  query: DataState<Data>;
  children(data: Data): ReactNode;
}

/** Renders `children` with the query's data, or the state that explains its absence. */
export function QueryView<Data>({ children, ...props }: QueryViewProps<Data>): ReactNode {
  const { data } = props.query;
  return data === undefined ? <MissingDataView {...props} /> : children(data);
}
