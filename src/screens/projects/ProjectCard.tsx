import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../api/projects';
import { HoursProgress } from '../../components/projects/HoursProgress';
import { getProjectBadge } from '../../components/projects/projectLabels';
import { TimerButton } from '../../components/timer/TimerButton';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { TitleCell } from '../../components/ui/Table';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';

interface ProjectCardProps {
  project: Project;
  onPress(): void;
}

export function ProjectCard({ project, onPress }: ProjectCardProps): ReactElement {
  const { name, end } = project;
  const { tw } = useTheme();
  const today = useToday();
  const accountName = project.accountName ?? 'Internal';
  return (
    <Card style={tw`mb-3`}>
      <Touchable label={`${name}, ${accountName}`} onPress={onPress} style={tw`gap-3 p-4`}>
        <View style={tw`pr-12`}>
          <TitleCell
            title={name}
            subtitle={joinParts([accountName, end && `Until ${formatShortDate(end, today)}`])}
          />
        </View>
        <View style={tw`flex-row items-center justify-between gap-4`}>
          <View style={tw`w-[60%]`}>
            <HoursProgress
              trackedMinutes={project.trackedMinutes}
              plannedHours={project.budgetHours}
            />
          </View>
          <View style={tw`shrink`}>
            <Badge {...getProjectBadge(project)} />
          </View>
        </View>
      </Touchable>
      {project.status === 'active' && (
        <View style={tw`absolute right-2.5 top-2.5`}>
          <TimerButton project={project} />
        </View>
      )}
    </Card>
  );
}
