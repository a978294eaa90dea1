import { useFormikContext } from 'formik';
import { useRef, type ReactElement } from 'react';
import type { QuoteTemplate } from '../../api/quoteTemplates';
import { SelectField } from '../../components/forms/SelectField';
import { useFeedback } from '../../context/feedback';
import type { QuoteValues } from './quoteForm';

interface TemplateFieldProps {
  templates: QuoteTemplate[];
  /** The form starts with a template's content or none, rather than with a saved quote's. */
  isNewQuote: boolean;
  createValues(template: QuoteTemplate): QuoteValues;
}

function serializeContent({ coverLetter, lines }: QuoteValues): string {
  return JSON.stringify([coverLetter, lines]);
}

/** Choosing a template fills the form, after asking when that would replace the user's input. */
export function TemplateField({
  templates,
  isNewQuote,
  createValues,
}: TemplateFieldProps): ReactElement {
  const { values, setValues } = useFormikContext<QuoteValues>();
  const { askConfirmation } = useFeedback();
  const generatedContent = useRef(isNewQuote ? serializeContent(values) : null);

  async function applyTemplate(templateId: string | null): Promise<void> {
    const template = templates.find(({ id }) => id === templateId);
    if (!template) {
      return;
    }
    const isConfirmed =
      serializeContent(values) === generatedContent.current ||
      (await askConfirmation({
        title: `Use “${template.name}”?`,
        message: 'Its cover letter and lines replace the ones in this quote.',
        confirmLabel: 'Replace',
      }));
    if (isConfirmed) {
      const templateValues = createValues(template);
      generatedContent.current = serializeContent(templateValues);
      await setValues(templateValues);
    } else {
      // `values` is from before the choice, so this restores the previous template.
      await setValues(values);
    }
  }

  return (
    <SelectField
      name="templateId"
      label="Template"
      noneLabel="No template"
      options={templates.map(({ id, name }) => ({ value: id, label: name }))}
      onChange={templateId => void applyTemplate(templateId)}
    />
  );
}
