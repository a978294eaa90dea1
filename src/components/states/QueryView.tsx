import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { describeError } from '../../api/errorMessages';
import { hasErrorCode } from '../../api/errors';
import type { DataState } from '../../hooks/useApiQuery';
import { Button } from '../ui/Button';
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

interface MissingDataViewProps {
  query: DataState<unknown>;
  /** Completes "Couldn’t load …", such as `invoices` or `this account`. */
  subject: string;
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
    const message = `Connect to load ${subject}. It isn’t saved on this device yet.`;
    return <StateMessage icon={CloudOff} tone="warning" title="You’re offline" message={message} />;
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
