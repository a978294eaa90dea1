import ChartBar from 'lucide-react-native/icons/chart-bar';
import { useState, type ReactElement } from 'react';
import { getProcessTemplateListQuery, type ProcessTemplate } from '../../api/processes';
import { ScrollPage } from '../../components/layout/Page';
import { SectionCard } from '../../components/states/SectionCard';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { TemplateFormDialog } from './TemplateFormDialog';
import { TemplateRow } from './TemplateRow';

export function TemplatesPage(): ReactElement {
  const navigator = useNavigator();
  const templates = usePagedQuery(getProcessTemplateListQuery());
  const [openForm, setOpenForm] = useState<{ row?: ProcessTemplate } | null>(null);
  return (
    <ScrollPage isPane>
      <SectionCard
        title="Templates"
        query={templates}
        emptyMessage="Write down a routine once, such as a kick-off or a launch, and run it on any project."
        addAction={{ label: 'Add template', onPress: () => setOpenForm({}) }}
        renderItem={template => (
          <TemplateRow template={template} onPress={() => setOpenForm({ row: template })} />
        )}
      />
      <Card>
        <ListRow
          isFirst
          hasChevron
          leading={<IconTile icon={ChartBar} tone="info" />}
          title="Process report"
          subtitle="How long each step takes, and which is slowest"
          onPress={() => navigator.navigate('ProcessReport')}
        />
      </Card>
      {openForm && <TemplateFormDialog row={openForm.row} onClose={() => setOpenForm(null)} />}
    </ScrollPage>
  );
}
