import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { getProcessTemplateListQuery, startProcessRun } from '../../api/processes';
import { QueryView } from '../../components/states/QueryView';
import { StateMessage } from '../../components/states/StateMessage';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { useSession } from '../../context/session';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSendRequest } from '../../hooks/useSendRequest';
import { TemplateFormDialog } from './TemplateFormDialog';
import { TemplateRow } from './TemplateRow';

interface StartRunDialogProps {
  projectId: string;
  onClose(): void;
}

export function StartRunDialog({ projectId, onClose }: StartRunDialogProps): ReactElement {
  const canEditTemplates = useSession().can('settings:edit');
  const sendRequest = useSendRequest();
  const templates = usePagedQuery(getProcessTemplateListQuery());
  const [isCreating, setIsCreating] = useState(false);
  const emptyMessage = canEditTemplates
    ? 'Add a template with the steps to follow.'
    : 'Ask a manager to add a process template in Settings.';

  async function startRun(templateId: string): Promise<void> {
    await sendRequest(startProcessRun(projectId, templateId));
    onClose();
  }

  return (
    <Dialog
      title="Start a process"
      width={460}
      isBare
      onClose={onClose}
      footer={
        canEditTemplates && (
          <Button label="New template" icon={Plus} onPress={() => setIsCreating(true)} />
        )
      }
    >
      <ScrollView>
        <QueryView query={templates} subject="templates" skeletonRowCount={2}>
          {rows =>
            rows.length > 0 ? (
              <>
                {rows.map(template => (
                  <TemplateRow
                    key={template.id}
                    template={template}
                    onPress={() => startRun(template.id)}
                  />
                ))}
                {templates.hasMore && (
                  <Button label="Show more" variant="link" onPress={templates.loadMore} />
                )}
              </>
            ) : (
              <StateMessage icon={Workflow} title="No templates yet" message={emptyMessage} />
            )
          }
        </QueryView>
      </ScrollView>
      {isCreating && <TemplateFormDialog onClose={() => setIsCreating(false)} />}
    </Dialog>
  );
}
