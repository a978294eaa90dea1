import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getProjectListQuery } from '../../api/projects';
import { getTaskListQuery } from '../../api/tasks';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRecentIds } from '../../hooks/useRecentIds';
import { useSearch } from '../../hooks/useSearch';
import { useTimerActions } from '../../hooks/useTimerActions';
import { PagedList } from '../states/PagedList';
import { GroupHeader } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { IconTile } from '../ui/Icon';
import { SearchInput } from '../ui/Input';
import { ListRow } from '../ui/ListRow';
import { listTimerOptions, type TimerOption } from './timerOptions';

/** Active projects and their open tasks in one searchable list. A tap starts the timer. */
export function TimerPicker({ onClose }: { onClose(): void }): ReactElement {
  const { tw } = useTheme();
  const { member, can } = useSession();
  const navigator = useNavigator();
  const { startTracking } = useTimerActions();
  const { inputProps, search } = useSearch();
  const [recentIds, rememberId] = useRecentIds('timerTargets');
  const projects = usePagedQuery(getProjectListQuery({ status: 'active', search }), {
    keepsPreviousData: true,
  });
  const tasks = usePagedQuery(
    getTaskListQuery({ done: 'false', projectStatus: 'active', search }),
    { keepsPreviousData: true },
  );
  const options =
    projects.data &&
    listTimerOptions(projects.data, tasks.data ?? [], { memberId: member.id, recentIds });
  const pagedQuery = projects.hasMore ? projects : tasks;

  async function selectOption(option: TimerOption): Promise<void> {
    await startTracking(option.target);
    rememberId(option.id);
    onClose();
  }

  function openProjectForm(): void {
    onClose();
    navigator.navigate('ProjectForm');
  }

  return (
    <Dialog title="Start timer" width={460} onClose={onClose} isBare>
      <View style={tw`px-4 pb-3 pt-2`}>
        <SearchInput placeholder="Search projects and tasks" {...inputProps} />
      </View>
      <View style={tw`h-112 shrink`}>
        <PagedList
          query={{
            ...projects,
            data: options,
            hasMore: pagedQuery.hasMore,
            loadMore: pagedQuery.loadMore,
          }}
          subject="projects and tasks"
          search={search}
          empty={{
            icon: FolderKanban,
            title: 'No active projects',
            message: 'Time is tracked on a project, so there needs to be one first.',
            action: can('projects:edit') && {
              label: 'Add a project',
              icon: Plus,
              onPress: openProjectForm,
            },
          }}
          renderItem={(option, index) => (
            <>
              {option.group !== options?.[index - 1]?.group && <GroupHeader title={option.group} />}
              <ListRow
                title={option.title}
                subtitle={option.subtitle}
                trailing={<IconTile icon={Play} />}
                onPress={() => selectOption(option)}
              />
            </>
          )}
        />
      </View>
    </Dialog>
  );
}
