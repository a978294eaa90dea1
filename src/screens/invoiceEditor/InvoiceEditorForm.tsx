import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { updateInvoice, type Invoice } from '../../api/invoices';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Columns } from '../../components/layout/Panes';
import { FooterTotal } from '../../components/lines/FooterTotal';
import { LineEditor } from '../../components/lines/LineEditor';
import { parsePricedLine, type DefaultVat } from '../../components/lines/lineForm';
import { TotalsSummary } from '../../components/lines/TotalsSummary';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { useFeedback } from '../../context/feedback';
import { useTheme } from '../../context/theme';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { joinParts } from '../../utils/text';
import { createEditorValues, EDITOR_SCHEMA } from './editorForm';
import { formatEntryCount } from './timeSelection';

interface InvoiceEditorFormProps {
  invoice: Invoice;
  defaultVat: DefaultVat;
  onSaved(): void;
}

export function InvoiceEditorForm(props: InvoiceEditorFormProps): ReactElement {
  const { invoice, defaultVat, onSaved } = props;
  const { currency } = invoice;
  const { tw } = useTheme();
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: createEditorValues(invoice, defaultVat),
    schema: EDITOR_SCHEMA,
    async onSubmit(_values, changes) {
      await sendRequest(updateInvoice(invoice.id, changes));
      showToast('Draft saved');
      onSaved();
    },
  });
  const { issueDate, periodStart, lines } = form.values;
  const pricedLines = lines.map(parsePricedLine);
  const keptLineIds = new Set(lines.map(line => line.id));
  const releasedEntryCount = invoice.lines
    .filter(line => !keptLineIds.has(line.id))
    .reduce((count, line) => count + line.timeEntryCount, 0);

  return (
    <FormScreen
      form={form}
      title={`Invoice for ${invoice.accountName}`}
      subtitle={joinParts(['Draft', invoice.projectName])}
      submitLabel="Save draft"
      footerContent={<FooterTotal lines={pricedLines} currency={currency} />}
    >
      <Card style={tw`p-4`}>
        <FieldRow minWidth={140}>
          <DateField name="issueDate" label="Issue date" noneLabel="When sent" />
          <DateField name="dueDate" label="Due date" noneLabel="As per terms" minDate={issueDate} />
          <DateField name="periodStart" label="Period from" noneLabel="None" />
          <DateField name="periodEnd" label="Period to" noneLabel="None" minDate={periodStart} />
        </FieldRow>
      </Card>
      <LineEditor currency={currency} defaultVat={defaultVat} />
      {releasedEntryCount > 0 && (
        <Notice
          tone="info"
          icon={LockOpen}
          title={`Saving releases ${formatEntryCount(releasedEntryCount)} for a later invoice.`}
        />
      )}
      <Columns
        main={
          <Card style={tw`grow p-4`}>
            <TextField
              name="note"
              label="Note to the customer"
              placeholder="Printed on the invoice and in its e-mail"
              multiline
            />
          </Card>
        }
        side={
          <Card style={tw`grow justify-center p-4`}>
            <TotalsSummary lines={pricedLines} currency={currency} />
          </Card>
        }
      />
    </FormScreen>
  );
}
