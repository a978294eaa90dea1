import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import type { Project } from '../../api/projects';
import { TimeEntryFormDialog } from '../../components/time/TimeEntryFormDialog';
import { Button } from '../../components/ui/Button';
import { BreakdownCard } from './BreakdownCard';
import { TimeOverview } from './TimeOverview';
import { TotalsCard } from './TotalsCard';

export function ProjectTimeTab({ project }: { project: Project }): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const filter = { projectId: project.id };
  return (
    <>
      <TimeOverview
        filter={filter}
        empty={{
          icon: Timer,
          title: 'No time yet',
          message: 'Start the timer on this project or one of its tasks, or add time by hand.',
        }}
        summary={
          <TotalsCard label="Tracked" filter={filter} budgetHours={Number(project.budgetHours)}>
            {project.status !== 'archived' && (
              <Button label="Add time" icon={Plus} onPress={() => setIsAdding(true)} />
            )}
          </TotalsCard>
        }
        breakdowns={
          <>
            <BreakdownCard filter={filter} groupBy="member" />
            <BreakdownCard filter={filter} groupBy="task" />
          </>
        }
      />
      {isAdding && <TimeEntryFormDialog project={project} onClose={() => setIsAdding(false)} />}
    </>
  );
}
