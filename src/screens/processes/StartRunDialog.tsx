import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getProcessTemplateListQuery, startProcessRun } from '../../api/processes';
import { PagedList } from '../../components/states/PagedList';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSendRequest } from '../../hooks/useSendRequest';
import { TemplateFormDialog } from './TemplateFormDialog';
import { TemplateRow } from './TemplateRow';

interface StartRunDialogProps {
  projectId: string;
  onClose(): void;
}

export function StartRunDialog({ projectId, onClose }: StartRunDialogProps): ReactElement {
  const { tw } = useTheme();
  const canEditTemplates = useSession().can('settings:edit');
  const sendRequest = useSendRequest();
  const templates = usePagedQuery(getProcessTemplateListQuery());
  const [isCreating, setIsCreating] = useState(false);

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
      <View style={tw`h-80 shrink`}>
        <PagedList
          query={templates}
          subject="templates"
          empty={{
            icon: Workflow,
            title: 'No templates yet',
            message: canEditTemplates
              ? 'Add a template with the steps to follow.'
              : 'Ask a manager to add a process template in Settings.',
          }}
          renderItem={template => (
            <TemplateRow template={template} onPress={() => startRun(template.id)} />
          )}
        />
      </View>
      {isCreating && <TemplateFormDialog onClose={() => setIsCreating(false)} />}
    </Dialog>
  );
}
