import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../api/projects';
import { HoursProgress } from '../../components/projects/HoursProgress';
import { BILLING_TYPE_LABELS, getProjectBadge } from '../../components/projects/projectLabels';
import { PagedList } from '../../components/states/PagedList';
import type { StateMessageProps } from '../../components/states/StateMessage';
import { TimerButton } from '../../components/timer/TimerButton';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { TableHeader, TableRow, TitleCell, type Column } from '../../components/ui/Table';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import type { PagedState } from '../../hooks/usePagedQuery';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { ProjectCard } from './ProjectCard';
import { TeamAvatars } from './TeamAvatars';

const WIDE_COLUMNS: Column<Project>[] = [
  {
    title: 'Project',
    renderCell: ({ name, accountName, billingType }) => (
      <TitleCell
        title={name}
        subtitle={joinParts([accountName, BILLING_TYPE_LABELS[billingType]])}
      />
    ),
  },
  { title: 'Status', width: 110, renderCell: project => <Badge {...getProjectBadge(project)} /> },
  { title: 'Team', width: 110, renderCell: project => <TeamAvatars team={project.team} /> },
  { title: 'End', width: 100, renderCell: ({ end }) => (end ? formatDate(end) : '–') },
  {
    title: 'Hours',
    width: 150,
    renderCell: ({ trackedMinutes, budgetHours }) => (
      <HoursProgress trackedMinutes={trackedMinutes} plannedHours={budgetHours} />
    ),
  },
  // Keeps room for the timer button, which cannot be inside the pressable row.
  { title: '', width: 40, renderCell: () => null },
];

const NARROW_COLUMNS = WIDE_COLUMNS.filter(column => column.title !== 'Team');

interface ProjectListProps {
  query: PagedState<Project>;
  search: string;
  empty: StateMessageProps;
}

/** A table on tablets and cards on phones. */
export function ProjectList(props: ProjectListProps): ReactElement {
  const { tw } = useTheme();
  const { isCompact, isWide } = useLayout();
  const navigator = useNavigator();
  const columns = isWide ? WIDE_COLUMNS : NARROW_COLUMNS;
  const hasRows = Boolean(props.query.data?.length);

  function renderProject(project: Project): ReactElement {
    const openProject = (): void => navigator.navigate('ProjectDetail', { projectId: project.id });
    if (isCompact) {
      return <ProjectCard project={project} onPress={openProject} />;
    }
    const label = `${project.name}, ${project.accountName ?? 'Internal'}`;
    return (
      <View style={tw`justify-center`}>
        <TableRow columns={columns} item={project} label={label} onPress={openProject} />
        {project.status === 'active' && (
          <View style={tw`absolute right-2.5`}>
            <TimerButton project={project} />
          </View>
        )}
      </View>
    );
  }

  const list = <PagedList {...props} subject="projects" renderItem={renderProject} />;
  if (isCompact && hasRows) {
    return <View style={tw`flex-1`}>{list}</View>;
  }
  return (
    <Card style={tw`flex-1`}>
      {hasRows && <TableHeader columns={columns} />}
      {list}
    </Card>
  );
}
