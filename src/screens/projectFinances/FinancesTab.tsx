import type { ReactElement } from 'react';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import { getProjectFinancesQuery } from '../../api/projectFinances';
import type { Project } from '../../api/projects';
import { ScrollPage } from '../../components/layout/Page';
import { Columns } from '../../components/layout/Panes';
import { QueryView } from '../../components/states/QueryView';
import { Notice } from '../../components/ui/Notice';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useToday } from '../../hooks/useToday';
import { BudgetCard } from './BudgetCard';
import { BudgetWarning } from './BudgetWarning';
import { CostBreakdownCard } from './CostBreakdownCard';
import { FinanceMetrics } from './FinanceMetrics';
import { listMeasures } from './measures';
import { ProjectBillsCard } from './ProjectBillsCard';

export function FinancesTab({ project }: { project: Project }): ReactElement {
  const { tw } = useTheme();
  const query = useApiQuery(getProjectFinancesQuery(project.id));
  const today = useToday();
  return (
    <QueryView query={query} subject="this project’s finances">
      {finances => {
        const measures = listMeasures(project, finances, today);
        return (
          <ScrollPage isPane>
            <BudgetWarning measures={measures} />
            {finances.uncostedMinutes ? (
              <Notice
                tone="warning"
                title={`${formatMinutes(finances.uncostedMinutes)} of this project’s time has no hourly cost`}
                message="Cost and margin leave it out until a manager sets the hourly cost in Settings, under Members."
              />
            ) : null}
            <FinanceMetrics project={project} finances={finances} measures={measures} />
            {finances.cost === undefined ? (
              <BudgetCard projectId={project.id} measures={measures} />
            ) : (
              <Columns
                main={<BudgetCard projectId={project.id} measures={measures} style={tw`grow`} />}
                side={<CostBreakdownCard project={project} finances={finances} />}
              />
            )}
            <ProjectBillsCard project={project} />
          </ScrollPage>
        );
      }}
    </QueryView>
  );
}
