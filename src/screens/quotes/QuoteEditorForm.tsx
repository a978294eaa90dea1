import Eye from 'lucide-react-native/icons/eye';
import Save from 'lucide-react-native/icons/save';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import type { Account } from '../../api/accounts';
import type { Deal } from '../../api/deals';
import type { Quote } from '../../api/quotes';
import type { QuoteTemplate } from '../../api/quoteTemplates';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { FormError } from '../../components/forms/FormError';
import { FormScreen, SubmitButton } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { FooterTotal } from '../../components/lines/FooterTotal';
import { LineEditor } from '../../components/lines/LineEditor';
import { parseLine } from '../../components/lines/lineForm';
import { TotalsSummary } from '../../components/lines/TotalsSummary';
import { ProductPicker } from '../../components/products/ProductPicker';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { joinParts } from '../../utils/text';
import { ProgressCard } from './ProgressCard';
import { createQuoteValues, createTemplateValues } from './quoteForm';
import { ReviewCommentNotice } from './QuoteNotices';
import { QuotePreviewDialog } from './QuotePreviewDialog';
import { TemplateField } from './TemplateField';
import { useQuoteForm } from './useQuoteForm';

interface QuoteEditorFormProps {
  /** Undefined for a new quote. */
  quote: Quote | undefined;
  deal: Deal;
  account: Account;
  templates: QuoteTemplate[];
  onSaved(quoteId: string): void;
}

export function QuoteEditorForm(props: QuoteEditorFormProps): ReactElement {
  const { quote, deal, account, templates, onSaved } = props;
  const { currency, rateToBase } = quote ?? deal;
  const { tw } = useTheme();
  const { member, workspace } = useSession();
  const { isCompact, isWide } = useLayout();
  const today = useToday();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const context = { account, dealTitle: deal.title, senderName: member.name, currency, rateToBase };
  const onlyTemplate = templates.length === 1 ? templates[0] : undefined;
  const { form, saveDraft } = useQuoteForm({
    quoteId: quote?.id,
    dealId: deal.id,
    initialValues: quote
      ? createQuoteValues(quote)
      : createTemplateValues(onlyTemplate, context, today),
    onSaved,
  });
  const lines = form.values.lines.map(line => parseLine(line, currency));
  const defaultVat = {
    vatPct: account.defaultVatPct ?? workspace.defaultVatPct,
    vatExemptionReason: account.vatExemptionReason,
  };
  const isPastDraft =
    !form.isSubmitting && (quote?.status === 'pending' || quote?.status === 'approved');

  const previewButton = (
    <Button label="Preview draft" icon={Eye} onPress={() => setIsPreviewOpen(true)} />
  );
  const saveButton = (
    <Button label="Save draft" icon={Save} isLabelHidden={isCompact} onPress={saveDraft} />
  );
  const summaryCards = (
    <>
      <Card style={tw`gap-3 p-4`}>
        <TotalsSummary lines={lines} currency={currency} />
        {isWide && (
          <>
            <FormError />
            <SubmitButton label="Submit for approval" icon={Send} />
            {saveButton}
          </>
        )}
        {previewButton}
      </Card>
      <ProgressCard quote={quote} accountName={account.name} />
    </>
  );

  return (
    <FormScreen
      form={form}
      title={`Quote for ${account.name}`}
      subtitle={joinParts([deal.title, quote?.number ?? 'New draft'])}
      submitLabel={isCompact ? 'Submit' : 'Submit for approval'}
      footerContent={
        <>
          <FooterTotal lines={lines} currency={currency} />
          {saveButton}
        </>
      }
      sidePanel={isWide && summaryCards}
    >
      {isPastDraft && (
        <Notice
          tone="warning"
          title="A change returns this quote to draft, to be approved again."
        />
      )}
      {quote && <ReviewCommentNotice quote={quote} />}
      <Card style={tw`gap-3.5 p-4`}>
        <FieldRow minWidth={200}>
          <TemplateField
            templates={templates}
            isNewQuote={!quote}
            createValues={template => createTemplateValues(template, context, today)}
          />
          <DateField name="validUntil" label="Valid until" minDate={today} />
        </FieldRow>
        <TextField
          name="coverLetter"
          label="Cover letter"
          placeholder="Shown above the lines and in the e-mail"
          multiline
        />
      </Card>
      <LineEditor
        currency={currency}
        defaultVat={defaultVat}
        renderProductPicker={addLine => (
          <ProductPicker currency={currency} rateToBase={rateToBase} onAdd={addLine} />
        )}
      />
      {!isWide && summaryCards}
      {isPreviewOpen && (
        <QuotePreviewDialog
          quote={{
            ...form.values,
            number: quote?.number,
            status: 'draft',
            seller: { ...workspace, name: workspace.legalName || workspace.name },
            buyer: account,
            currency,
            lines,
          }}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </FormScreen>
  );
}
