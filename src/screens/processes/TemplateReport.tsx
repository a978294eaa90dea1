import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import {
  getProcessReportQuery,
  getProcessRunListQuery,
  type ProcessReport,
} from '../../api/processes';
import { Columns } from '../../components/layout/Panes';
import { QueryView } from '../../components/states/QueryView';
import { SectionCard } from '../../components/states/SectionCard';
import { Badge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { MetricCard, MetricGrid } from '../../components/ui/MetricCard';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatNumber } from '../../utils/numbers';
import { describeRunPeriod, formatMedian, getRunBadge } from './processLabels';
import { StepDurationsCard } from './StepDurationsCard';

function ReportMetrics({ report }: { report: ProcessReport }): ReactElement {
  const slowestStep = report.steps.find(step => step.id === report.slowestStepId);
  return (
    <MetricGrid>
      <MetricCard
        label="Running"
        icon={Play}
        tone="info"
        value={formatNumber(report.runningCount)}
        caption="On projects now"
      />
      <MetricCard
        label="Finished"
        icon={CircleCheck}
        tone="success"
        value={formatNumber(report.finishedCount)}
        caption={`${formatNumber(report.cancelledCount)} cancelled`}
      />
      <MetricCard
        label="Median time"
        icon={Timer}
        value={formatMedian(report.medianMinutes)}
        caption="From start to finish"
      />
      <MetricCard
        label="Slowest step"
        icon={Hourglass}
        tone="danger"
        value={formatMedian(slowestStep?.medianMinutes ?? null)}
        caption={slowestStep?.name ?? 'No step finished yet'}
      />
    </MetricGrid>
  );
}

export function TemplateReport({ templateId }: { templateId: string }): ReactElement {
  const navigator = useNavigator();
  const query = useApiQuery(getProcessReportQuery(templateId));
  const runs = usePagedQuery(getProcessRunListQuery({ templateId }));
  const runsCard = (
    <SectionCard
      title="Runs"
      query={runs}
      emptyMessage="Start this process from a project’s Processes tab."
      renderItem={run => (
        <ListRow
          title={run.projectName}
          subtitle={describeRunPeriod(run)}
          trailing={<Badge {...getRunBadge(run)} />}
          onPress={() =>
            navigator.navigate('ProjectDetail', { projectId: run.projectId, tab: 'Processes' })
          }
        />
      )}
    />
  );

  return (
    <QueryView query={query} subject="the report">
      {report => (
        <>
          <ReportMetrics report={report} />
          <Columns main={<StepDurationsCard report={report} />} side={runsCard} />
        </>
      )}
    </QueryView>
  );
}
