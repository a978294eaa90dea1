import type { ReactElement } from 'react';
import { Deferred } from '../../components/layout/Deferred';
import { Columns } from '../../components/layout/Panes';
import { MetricGrid } from '../../components/ui/MetricCard';
import { ActivitiesCard } from './ActivitiesCard';
import { AttentionCard } from './AttentionCard';
import { BillableHoursTile } from './BillableHoursTile';
import type { CardProps } from './cardProps';
import { ExpenditureTile } from './ExpenditureTile';
import { ForecastCard } from './ForecastCard';
import { GettingStartedCard } from './GettingStartedCard';
import { GoalsCard } from './GoalsCard';
import { OpenQuotesTile } from './OpenQuotesTile';
import { OwnTasksCard } from './OwnTasksCard';
import { PipelineCard } from './PipelineCard';
import { PipelineTile } from './PipelineTile';
import { RevenueTile } from './RevenueTile';

/** The dashboard of the roles that may read invoices. */
export function CompanyOverview(props: CardProps): ReactElement {
  return (
    <>
      <MetricGrid>
        <RevenueTile {...props} />
        {props.dashboard.expenditure ? (
          <ExpenditureTile {...props} />
        ) : (
          <OpenQuotesTile {...props} />
        )}
        <PipelineTile {...props} />
        <BillableHoursTile {...props} />
      </MetricGrid>
      <Columns
        main={
          <>
            <GettingStartedCard {...props} />
            <ForecastCard {...props} />
            <Deferred>
              <AttentionCard {...props} />
              <ActivitiesCard />
            </Deferred>
          </>
        }
        side={
          <>
            <PipelineCard {...props} />
            <Deferred>
              <GoalsCard {...props} />
              <OwnTasksCard isHiddenWhenEmpty />
            </Deferred>
          </>
        }
      />
    </>
  );
}
