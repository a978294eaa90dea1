import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getProjectListQuery } from '../../api/projects';
import type { ListFilter } from '../../api/request';
import { ImportButton } from '../../components/imports/ImportButton';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { ChipGroup } from '../../components/ui/Chip';
import { SearchInput } from '../../components/ui/Input';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useListExportAction } from '../../hooks/useExportAction';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../types/navigation';
import { ProjectList } from './ProjectList';
import { ProjectPipeline } from './ProjectPipeline';

const LAYOUTS = [
  { value: 'list', label: 'List' },
  { value: 'pipeline', label: 'Pipeline' },
] as const;

const VIEWS = [
  { value: 'active', label: 'Active' },
  { value: 'mine', label: 'Mine' },
  { value: 'done', label: 'Done' },
  { value: 'archived', label: 'Archived' },
] as const;

const EMPTY_TEXTS = {
  active: {
    title: 'No active projects',
    message: 'A project holds the plan, the tasks and the time that you invoice.',
  },
  mine: {
    title: 'You’re not on a team yet',
    message: 'Active projects that have you on their team show here.',
  },
  done: { title: 'Nothing done yet', message: 'Projects that you mark done move here.' },
  archived: {
    title: 'Nothing archived',
    message: 'Archive an old project to keep its history out of your lists.',
  },
};

export function ProjectsScreen({ navigation, route }: ScreenProps<'Projects'>): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const { can, member } = useSession();
  const { inputProps, search } = useSearch();
  const [view, setView] = useState<keyof typeof EMPTY_TEXTS>('active');
  const layout = route.params?.layout === 'pipeline' ? 'pipeline' : 'list';
  const filter: ListFilter<'/projects'> =
    view === 'mine' ? { search, status: 'active', memberId: member.id } : { search, status: view };
  const projects = usePagedQuery(getProjectListQuery(filter), {
    enabled: layout === 'list',
    keepsPreviousData: true,
  });
  const exportAction = useListExportAction('projects', filter);
  const createAction = can('projects:edit') && {
    label: 'New project',
    icon: Plus,
    onPress: () => navigation.navigate('ProjectForm'),
  };
  const emptyAction = view === 'active' && createAction;

  return (
    <Screen
      title="Projects"
      subtitle="Plans, tasks and hours"
      primaryAction={createAction}
      menuActions={[exportAction]}
    >
      <FixedPage>
        <View style={isCompact ? tw`gap-2` : tw`flex-row items-center justify-between gap-4`}>
          <ChipGroup label="Projects shown" options={VIEWS} value={view} onChange={setView} />
          <View style={tw`shrink flex-row items-center gap-2`}>
            <View style={tw.style(isCompact ? 'flex-1' : 'w-64 shrink')}>
              <SearchInput placeholder="Search projects" {...inputProps} />
            </View>
            <SegmentedControl
              label="Layout"
              options={LAYOUTS}
              value={layout}
              onChange={value => navigation.setParams({ layout: value })}
            />
          </View>
        </View>
        {layout === 'pipeline' ? (
          <ProjectPipeline filter={filter} />
        ) : (
          <ProjectList
            query={projects}
            search={search}
            empty={{
              icon: FolderKanban,
              ...EMPTY_TEXTS[view],
              action: emptyAction && { ...emptyAction, label: 'Add a project' },
              children: emptyAction && <ImportButton kind="projects" />,
            }}
          />
        )}
      </FixedPage>
    </Screen>
  );
}
