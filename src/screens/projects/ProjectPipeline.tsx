import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getPipelineListQuery } from '../../api/pipelines';
import { getProjectListQuery, moveProject, type Project } from '../../api/projects';
import type { ListFilter } from '../../api/request';
import { Board } from '../../components/board/Board';
import type { CardMove } from '../../components/board/types';
import { MissingDataView } from '../../components/states/QueryView';
import { ChipGroup } from '../../components/ui/Chip';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSyncEngine } from '../../sync/SyncProvider';
import { PipelineCardBody } from './PipelineCardBody';

export function ProjectPipeline({ filter }: { filter: ListFilter<'/projects'> }): ReactElement {
  const { tw } = useTheme();
  const { can } = useSession();
  const navigator = useNavigator();
  const { queue } = useSyncEngine();
  const query = usePagedQuery(getPipelineListQuery('project'));
  const [selectedId, setSelectedId] = useState<string>();
  const pipelines = query.data ?? [];
  const pipeline = pipelines.find(({ id }) => id === selectedId) ?? pipelines[0];
  if (!pipeline) {
    return <MissingDataView query={query} subject="the pipeline" />;
  }

  function moveCard(project: Project, { column, ...position }: CardMove): Promise<unknown> {
    const destination = { stageId: column.id, stageName: column.title, ...position };
    return queue.enqueueChange(moveProject(project, destination));
  }

  return (
    <View style={tw`flex-1 gap-2`}>
      {pipelines.length > 1 && (
        <ChipGroup
          label="Pipeline shown"
          options={pipelines.map(({ id, name }) => ({ value: id, label: name }))}
          value={pipeline.id}
          onChange={setSelectedId}
        />
      )}
      <Board<Project>
        key={pipeline.id}
        columns={pipeline.stages.map(({ id, name }) => ({ id, title: name }))}
        cardNoun="project"
        getColumnQuery={stageId => getProjectListQuery({ ...filter, stageId })}
        getCardTitle={project => project.name}
        getCardSubtitle={project => project.accountName ?? 'Internal'}
        renderCardBody={project => <PipelineCardBody project={project} />}
        onOpenCard={project => navigator.navigate('ProjectDetail', { projectId: project.id })}
        onMoveCard={can('projects:edit') ? moveCard : undefined}
      />
    </View>
  );
}
