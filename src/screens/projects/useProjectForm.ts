import type { Account } from '../../api/accounts';
import { hasErrorCode, UserFacingError } from '../../api/errors';
import {
  createProject,
  repriceProjectTime,
  updateProject,
  type Project,
  type ProjectChanges,
} from '../../api/projects';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useForm, type Form } from '../../hooks/useForm';
import { leaveScreen, useNavigator } from '../../hooks/useNavigator';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useToday } from '../../hooks/useToday';
import {
  buildProjectBody,
  getNewProjectValues,
  getStoredProjectValues,
  projectFormSchema,
  type ProjectFormValues,
} from './projectFormValues';

export interface ProjectFormSubject {
  /** The project to edit; without it the form creates one. */
  project?: Project;
  /** The initial account of a new project. */
  account?: Account;
}

const HISTORY_MESSAGE =
  'The account can’t change after invoicing, nor the currency after time has been tracked.';

export function useProjectForm({ project, account }: ProjectFormSubject): Form<ProjectFormValues> {
  const session = useSession();
  const today = useToday();
  const navigator = useNavigator();
  const sendRequest = useSendRequest();
  const { showToast } = useFeedback();

  async function saveChanges(projectId: string, changes: ProjectChanges): Promise<void> {
    try {
      await sendRequest(updateProject(projectId, changes));
    } catch (error) {
      throw hasErrorCode(error, 'record_in_use') ? new UserFacingError(HISTORY_MESSAGE) : error;
    }
  }

  return useForm({
    initialValues: project
      ? getStoredProjectValues(project)
      : getNewProjectValues(session, account, today),
    schema: projectFormSchema,
    async onSubmit(values, { repriceFrom, ...changes }) {
      if (!project) {
        // Sending budgetCost at all, even as null, needs the permission to edit costs.
        const fields = { ...values, budgetCost: changes.budgetCost, repriceFrom: undefined };
        const body = { ...buildProjectBody(fields), name: values.name };
        const { id } = await sendRequest(createProject(body));
        showToast('Project created');
        navigator.replace('ProjectDetail', { projectId: id });
        return;
      }

      await saveChanges(project.id, buildProjectBody(changes));
      if (repriceFrom && changes.billRate !== undefined) {
        await sendRequest(repriceProjectTime(project.id, repriceFrom));
      }
      showToast('Project saved');
      leaveScreen(navigator);
    },
  });
}
