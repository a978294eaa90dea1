import type { ReactElement } from 'react';
import { getQuoteTemplateQuery } from '../../api/quoteTemplates';
import { Screen } from '../../components/layout/Screen';
import { MissingDataView } from '../../components/states/QueryView';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import type { ScreenProps } from '../../types/navigation';
import { TemplateForm } from './TemplateForm';

export function TemplateEditorScreen({ route }: ScreenProps<'QuoteTemplateEditor'>): ReactElement {
  const templateId = route.params?.templateId;
  const query = useRecordQuery(getQuoteTemplateQuery(templateId ?? ''), {
    enabled: Boolean(templateId),
  });
  if (templateId && !query.data) {
    return (
      <Screen title="Quote template">
        <MissingDataView query={query} subject="this template" />
      </Screen>
    );
  }
  return <TemplateForm template={query.data} />;
}
