import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { updateInvoice, type Invoice } from '../../api/invoices';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { DecimalField, TextField } from '../../components/forms/TextField';
import { describeLockedWork } from '../../components/invoices/invoiceLabels';
import { Columns } from '../../components/layout/Panes';
import { FooterTotal } from '../../components/lines/FooterTotal';
import { LineEditor } from '../../components/lines/LineEditor';
import { parsePricedLine, type DefaultVat } from '../../components/lines/lineForm';
import { TotalsSummary } from '../../components/lines/TotalsSummary';
import { ProductPicker } from '../../components/products/ProductPicker';
import { CurrencyFields } from '../../components/rates/CurrencyFields';
import { createRateToBaseRule } from '../../components/rates/rateRules';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { joinParts } from '../../utils/text';
import { createEditorValues, EDITOR_SCHEMA } from './editorForm';
import { parseExchangeRate } from './selectedWork';

interface InvoiceEditorFormProps {
  invoice: Invoice;
  defaultVat: DefaultVat;
  onSaved(): void;
}

export function InvoiceEditorForm(props: InvoiceEditorFormProps): ReactElement {
  const { invoice, defaultVat, onSaved } = props;
  const { baseCurrency } = useSession().workspace;
  const { tw } = useTheme();
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: createEditorValues(invoice, defaultVat),
    schema: EDITOR_SCHEMA.shape({ rateToBase: createRateToBaseRule(baseCurrency) }),
    async onSubmit(_values, changes) {
      await sendRequest(updateInvoice(invoice.id, changes));
      showToast('Draft saved');
      onSaved();
    },
  });
  const { issueDate, periodStart, currency, lines } = form.values;
  const pricedLines = lines.map(parsePricedLine);
  const keptLineIds = new Set(lines.map(line => line.id));
  const releasedWork = describeLockedWork(invoice.lines.filter(line => !keptLineIds.has(line.id)));
  // Work is priced in its project's currency, which the invoice then has to keep.
  const isCurrencyFixed = invoice.lines.some(line => line.projectId);

  return (
    <FormScreen
      form={form}
      title={`Invoice for ${invoice.accountName}`}
      subtitle={joinParts(['Draft', invoice.projectName])}
      submitLabel="Save draft"
      footerContent={<FooterTotal lines={pricedLines} currency={currency} />}
    >
      <Card style={tw`gap-3.5 p-4`}>
        <FieldRow minWidth={140}>
          <DateField name="issueDate" label="Issue date" noneLabel="When sent" />
          <DateField name="dueDate" label="Due date" noneLabel="As per terms" minDate={issueDate} />
          <DateField name="periodStart" label="Period from" noneLabel="None" />
          <DateField name="periodEnd" label="Period to" noneLabel="None" minDate={periodStart} />
        </FieldRow>
        {!isCurrencyFixed && (
          <View style={tw`max-w-96 gap-3.5`}>
            <CurrencyFields date={issueDate} />
          </View>
        )}
        {isCurrencyFixed && currency !== baseCurrency && (
          <View style={tw`max-w-96`}>
            <DecimalField
              name="rateToBase"
              label={`Value of 1 ${currency}`}
              suffix={baseCurrency}
            />
          </View>
        )}
      </Card>
      <LineEditor
        currency={currency}
        defaultVat={defaultVat}
        renderProductPicker={addLine => (
          <ProductPicker
            currency={currency}
            rateToBase={parseExchangeRate(form.values.rateToBase) ?? invoice.rateToBase}
            onAdd={addLine}
          />
        )}
      />
      {releasedWork !== '' && (
        <Notice
          tone="info"
          icon={LockOpen}
          title={`Saving releases ${releasedWork} for a later invoice.`}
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
