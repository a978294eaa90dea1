import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getPipelineListQuery } from '../../api/pipelines';
import { updateProject, type Project } from '../../api/projects';
import { QueryView } from '../../components/states/QueryView';
import { Card, CardHeader } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSendRequest } from '../../hooks/useSendRequest';

/** The stages of the project's pipeline; a press moves the project. */
export function StageCard({ project }: { project: Project }): ReactElement {
  const { tw } = useTheme();
  const sendRequest = useSendRequest();
  const query = usePagedQuery(getPipelineListQuery('project'));
  return (
    <Card>
      <CardHeader title="Status" />
      <QueryView query={query} subject="the statuses" skeletonRowCount={1}>
        {pipelines => (
          <View
            role="radiogroup"
            aria-label="Status"
            style={tw`flex-row flex-wrap gap-x-2 px-4 pb-3`}
          >
            {pipelines
              .find(pipeline => pipeline.id === project.pipelineId)
              ?.stages.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={name}
                  isSelected={id === project.stageId}
                  onPress={() => sendRequest(updateProject(project.id, { stageId: id }))}
                />
              ))}
          </View>
        )}
      </QueryView>
    </Card>
  );
}
