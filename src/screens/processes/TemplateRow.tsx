import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import type { ProcessTemplate } from '../../api/processes';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { describeTemplate } from './processLabels';

interface TemplateRowProps {
  template: ProcessTemplate;
  onPress(): unknown;
}

export function TemplateRow({ template, onPress }: TemplateRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={Workflow} />}
      title={template.name}
      subtitle={describeTemplate(template)}
      hasChevron
      onPress={onPress}
    />
  );
}
