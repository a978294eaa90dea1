import { useFormikContext } from 'formik';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import type { UninvoicedWork } from '../../api/invoices';
import { StateMessage } from '../../components/states/StateMessage';
import { Card } from '../../components/ui/Card';
import { formatDate } from '../../utils/dates';
import { InstalmentCard } from './InstalmentCard';
import { SplitsCard } from './SplitsCard';
import { UninvoicedTimeList } from './UninvoicedTimeList';
import { UnratedTimeNotice } from './UnratedTimeNotice';
import type { CreatorValues } from './creatorValues';

export function WorkCards({ work }: { work: UninvoicedWork }): ReactElement {
  const { timeEntries, splits, fixedPrices } = work;
  const { until } = useFormikContext<CreatorValues>().values;
  return (
    <>
      <UnratedTimeNotice entries={work.unratedTimeEntries} />
      {fixedPrices.map(price => (
        <InstalmentCard key={price.projectId} price={price} />
      ))}
      {timeEntries.length > 0 && (
        <Card>
          <UninvoicedTimeList work={work} />
        </Card>
      )}
      {splits.length > 0 && <SplitsCard work={work} />}
      {timeEntries.length + splits.length + fixedPrices.length === 0 && (
        <Card>
          <StateMessage
            icon={CircleCheck}
            tone="neutral"
            title="Nothing to invoice"
            message={`Nothing billable is waiting up to ${formatDate(until)}. You can still create an empty invoice and add its lines.`}
          />
        </Card>
      )}
    </>
  );
}
