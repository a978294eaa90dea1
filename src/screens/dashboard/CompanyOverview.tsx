import type { ReactElement } from 'react';
import { Columns } from '../../components/layout/Panes';
import { MetricGrid } from '../../components/ui/MetricCard';
import type { CardProps } from './cardProps';
import { AttentionCard } from './AttentionCard';
import { GettingStartedCard } from './GettingStartedCard';
import { OwnTasksCard } from './OwnTasksCard';
import { ProjectHoursCard } from './ProjectHoursCard';
import { ReadyToInvoiceCard } from './ReadyToInvoiceCard';
import { RevenueCard } from './RevenueCard';
import { MonthHoursTile } from './MonthHoursTile';
import { OutstandingTile } from './OutstandingTile';
import { ReadyToInvoiceTile } from './ReadyToInvoiceTile';
import { RevenueTile } from './RevenueTile';

/** The dashboard of the roles that may read invoices. */
export function CompanyOverview(props: CardProps): ReactElement {
  return (
    <>
      <MetricGrid>
        <RevenueTile {...props} />
        <OutstandingTile {...props} />
        <ReadyToInvoiceTile {...props} />
        <MonthHoursTile label="Hours this month" {...props} />
      </MetricGrid>
      <Columns
        main={
          <>
            <GettingStartedCard {...props} />
            <RevenueCard {...props} />
            <AttentionCard {...props} />
          </>
        }
        side={
          <>
            <ReadyToInvoiceCard {...props} />
            <ProjectHoursCard {...props} />
            <OwnTasksCard isHiddenWhenEmpty />
          </>
        }
      />
    </>
  );
}
