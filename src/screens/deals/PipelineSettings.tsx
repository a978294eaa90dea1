import Plus from 'lucide-react-native/icons/plus';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { getPipelineListQuery, type Pipeline } from '../../api/pipelines';
import { ScrollPage } from '../../components/layout/Page';
import { QueryView } from '../../components/states/QueryView';
import { Button } from '../../components/ui/Button';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { PipelineCard } from './PipelineCard';
import { PipelineFormDialog } from './PipelineFormDialog';

function PipelineCards({
  kind,
  children,
}: PropsWithChildren<{ kind: Pipeline['kind'] }>): ReactElement {
  const query = usePagedQuery(getPipelineListQuery(kind));
  return (
    <QueryView query={query} subject="pipelines">
      {pipelines => (
        <ScrollPage isPane>
          {pipelines.map(pipeline => (
            <PipelineCard
              key={pipeline.id}
              pipeline={pipeline}
              isOnlyPipeline={pipelines.length === 1}
            />
          ))}
          {children}
        </ScrollPage>
      )}
    </QueryView>
  );
}

export function SalesPipelinesPage(): ReactElement {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <PipelineCards kind="sales">
      <Button label="New pipeline" icon={Plus} onPress={() => setIsCreating(true)} />
      {isCreating && <PipelineFormDialog onClose={() => setIsCreating(false)} />}
    </PipelineCards>
  );
}

export function ProjectStatusesPage(): ReactElement {
  return <PipelineCards kind="project" />;
}
