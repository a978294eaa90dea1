import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { DEFAULT_VALIDITY_DAYS, MAX_VALIDITY_DAYS } from '../../../server/src/domain/quotes.ts';
import {
  createQuoteTemplate,
  deleteQuoteTemplate,
  updateQuoteTemplate,
  type QuoteTemplate,
} from '../../api/quoteTemplates';
import { FieldRow } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { FooterTotal } from '../../components/lines/FooterTotal';
import { LineEditor } from '../../components/lines/LineEditor';
import { createLineValues, LINES_RULE, parsePricedLine } from '../../components/lines/lineForm';
import { ProductPicker } from '../../components/products/ProductPicker';
import { Card } from '../../components/ui/Card';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useForm } from '../../hooks/useForm';
import { leaveScreen, useNavigator } from '../../hooks/useNavigator';
import { useSendRequest } from '../../hooks/useSendRequest';
import { createIntegerRule, createNoteRule, createTextRule } from '../../utils/validation';

const TEMPLATE_SCHEMA = object({
  name: createTextRule().required('Enter a name.'),
  validityDays: createIntegerRule(1, MAX_VALIDITY_DAYS).required('Enter a number of days.'),
  coverLetter: createNoteRule(),
  lines: LINES_RULE,
});

/** `template` is undefined for a new one. */
export function TemplateForm({ template }: { template?: QuoteTemplate }): ReactElement {
  const { tw } = useTheme();
  const { baseCurrency, defaultVatPct } = useSession().workspace;
  const { askConfirmation, showToast } = useFeedback();
  const navigator = useNavigator();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: {
      name: template?.name ?? '',
      validityDays: String(template?.validityDays ?? DEFAULT_VALIDITY_DAYS),
      coverLetter: template?.coverLetter ?? '',
      lines: template?.defaultLines.map(createLineValues) ?? [],
    },
    schema: TEMPLATE_SCHEMA,
    async onSubmit({ lines, ...fields }, { lines: changedLines, ...changes }) {
      await sendRequest(
        template
          ? updateQuoteTemplate(template.id, { ...changes, defaultLines: changedLines })
          : createQuoteTemplate({ ...fields, defaultLines: lines }),
      );
      showToast('Template saved');
      leaveScreen(navigator);
    },
  });

  async function confirmDeletion({ id, name }: QuoteTemplate): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete “${name}”?`,
      message: 'Quotes made from it stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteQuoteTemplate(id));
      showToast('Template deleted');
      leaveScreen(navigator);
    }
  }

  return (
    <FormScreen
      form={form}
      title={template?.name ?? 'New template'}
      subtitle="Quote template"
      footerContent={
        <FooterTotal lines={form.values.lines.map(parsePricedLine)} currency={baseCurrency} />
      }
      menuActions={[
        template && {
          label: 'Delete template',
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmDeletion(template),
        },
      ]}
    >
      <Card style={tw`gap-3.5 p-4`}>
        <FieldRow minWidth={200}>
          <TextField name="name" label="Name" placeholder="Fixed-scope project" />
          <TextField name="validityDays" label="Days valid" keyboardType="number-pad" />
        </FieldRow>
        <TextField
          name="coverLetter"
          label="Cover letter"
          hint="Each quote fills in {customer}, {deal} and {sender}."
          multiline
          style={tw`min-h-44`}
        />
      </Card>
      <LineEditor
        currency={baseCurrency}
        defaultVat={{ vatPct: defaultVatPct, vatExemptionReason: null }}
        renderProductPicker={addLine => (
          <ProductPicker currency={baseCurrency} rateToBase="1" onAdd={addLine} />
        )}
      />
    </FormScreen>
  );
}
