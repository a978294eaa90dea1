import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { getQuoteTemplateListQuery, type QuoteTemplate } from '../../api/quoteTemplates';
import { PagedList } from '../../components/states/PagedList';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

function describeTemplate({ defaultLines, validityDays }: QuoteTemplate): string {
  return joinParts([
    defaultLines.length > 0 ? formatCount(defaultLines.length, 'line') : 'No lines',
    `valid for ${formatCount(validityDays, 'day')}`,
  ]);
}

export function TemplatesPage(): ReactElement {
  const { tw } = useTheme();
  const navigator = useNavigator();
  const templates = usePagedQuery(getQuoteTemplateListQuery());
  return (
    <Card style={tw`flex-1`}>
      <CardHeader
        title="Quote templates"
        subtitle="What a new quote starts with"
        trailing={
          <Button
            label="New template"
            icon={Plus}
            variant="link"
            onPress={() => navigator.navigate('QuoteTemplateEditor')}
          />
        }
      />
      <PagedList
        query={templates}
        subject="templates"
        empty={{
          icon: FileText,
          title: 'No templates yet',
          message: 'Add one for each kind of quote that you write often.',
        }}
        renderItem={template => (
          <ListRow
            leading={<IconTile icon={FileText} />}
            title={template.name}
            subtitle={describeTemplate(template)}
            hasChevron
            onPress={() => navigator.navigate('QuoteTemplateEditor', { templateId: template.id })}
          />
        )}
      />
    </Card>
  );
}
