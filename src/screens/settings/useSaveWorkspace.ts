import { updateWorkspace, type WorkspaceChanges } from '../../api/workspace';
import { useFeedback } from '../../context/feedback';
import { useSendRequest } from '../../hooks/useSendRequest';

export function useSaveWorkspace(): (changes: WorkspaceChanges) => Promise<void> {
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  return async function saveWorkspace(changes) {
    await sendRequest(updateWorkspace(changes));
    showToast('Settings saved');
  };
}
