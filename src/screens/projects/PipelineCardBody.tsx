import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../api/projects';
import { HoursProgress } from '../../components/projects/HoursProgress';
import { PendingBadge } from '../../components/ui/Badge';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useToday';
import type { LocalRow } from '../../types/api';
import { formatShortDate } from '../../utils/dates';
import { TeamAvatars } from './TeamAvatars';

export function PipelineCardBody({ project }: { project: LocalRow<Project> }): ReactElement {
  const { end, team, isPending } = project;
  const { tw } = useTheme();
  const today = useToday();
  return (
    <>
      <HoursProgress trackedMinutes={project.trackedMinutes} plannedHours={project.budgetHours} />
      <View style={tw`flex-row flex-wrap items-center justify-between gap-1 pt-0.5`}>
        <TeamAvatars team={team} />
        {isPending && <PendingBadge />}
        {!isPending && end !== null && <Text variant="caption">{formatShortDate(end, today)}</Text>}
      </View>
    </>
  );
}
