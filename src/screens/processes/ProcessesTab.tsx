import ChartBar from 'lucide-react-native/icons/chart-bar';
import Play from 'lucide-react-native/icons/play';
import Workflow from 'lucide-react-native/icons/workflow';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getProcessRunListQuery } from '../../api/processes';
import type { Project } from '../../api/projects';
import { PagedList } from '../../components/states/PagedList';
import { Button } from '../../components/ui/Button';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { RunCard } from './RunCard';
import { StartRunDialog } from './StartRunDialog';

export function ProcessesTab({ project }: { project: Project }): ReactElement {
  const { tw } = useTheme();
  const navigator = useNavigator();
  const runs = usePagedQuery(getProcessRunListQuery({ projectId: project.id }));
  const [isStarting, setIsStarting] = useState(false);
  const startAction = { label: 'Start process', icon: Play, onPress: () => setIsStarting(true) };
  const latestRun = runs.data?.[0];

  return (
    <View style={tw`flex-1 gap-3`}>
      {latestRun && (
        <View style={tw`flex-row items-center justify-between gap-3`}>
          <Button
            label="Report"
            icon={ChartBar}
            variant="link"
            onPress={() =>
              navigator.navigate('ProcessReport', { templateId: latestRun.templateId ?? undefined })
            }
          />
          <Button variant="secondary" {...startAction} />
        </View>
      )}
      <View style={tw`flex-1`}>
        <PagedList
          query={runs}
          subject="processes"
          empty={{
            icon: Workflow,
            title: 'No processes yet',
            message: 'Follow a routine such as a kick-off or a launch step by step.',
            action: startAction,
          }}
          renderItem={run => <RunCard key={run.id} run={run} />}
        />
      </View>
      {isStarting && <StartRunDialog projectId={project.id} onClose={() => setIsStarting(false)} />}
    </View>
  );
}
