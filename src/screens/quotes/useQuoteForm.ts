import { useRef } from 'react';
import { UserFacingError } from '../../api/errors';
import { createQuote, submitQuote, updateQuote, type Quote } from '../../api/quotes';
import { useFeedback } from '../../context/feedback';
import { useForm, type Form } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useToday } from '../../hooks/useToday';
import { QUOTE_SCHEMA, type ParsedQuote, type QuoteValues } from './quoteForm';

interface QuoteFormOptions {
  quoteId: string | undefined;
  dealId: string;
  initialValues: QuoteValues;
  onSaved(quoteId: string): void;
}

/** Submitting `form` saves the quote and asks for approval; `saveDraft` only saves it. */
export function useQuoteForm(options: QuoteFormOptions): {
  form: Form<QuoteValues>;
  saveDraft(): Promise<void>;
} {
  const { quoteId, dealId, initialValues, onSaved } = options;
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const today = useToday();
  const isSavingDraft = useRef(false);
  // Set when the save succeeds, so that a retry after a failed submit updates the same quote.
  const savedId = useRef<string>(undefined);

  async function saveQuote(values: ParsedQuote, changes: Partial<ParsedQuote>): Promise<Quote> {
    const existingId = savedId.current ?? quoteId;
    const saved = await sendRequest(
      existingId
        ? updateQuote(existingId, savedId.current ? values : changes)
        : createQuote({ ...values, dealId }),
    );
    savedId.current = saved.id;
    return saved;
  }

  function requireSubmittable({ lines, validUntil }: ParsedQuote): void {
    if (lines.length === 0) {
      throw new UserFacingError('Add a line before submitting.');
    }
    if (validUntil < today) {
      throw new UserFacingError('The validity date has passed. Choose a later one.');
    }
  }

  const form = useForm({
    initialValues,
    schema: QUOTE_SCHEMA,
    async onSubmit(values, changes) {
      const requestsApproval = !isSavingDraft.current;
      if (requestsApproval) {
        requireSubmittable(values);
      }
      const { id, status } = await saveQuote(values, changes);
      // An unchanged quote is still pending or approved.
      if (requestsApproval && (status === 'draft' || status === 'rejected')) {
        await sendRequest(submitQuote(id));
        showToast('Submitted for approval');
      } else {
        showToast('Quote saved');
      }
      onSaved(id);
    },
  });

  async function saveDraft(): Promise<void> {
    if (form.isSubmitting) {
      return;
    }
    isSavingDraft.current = true;
    await form.submitForm();
    isSavingDraft.current = false;
  }

  return { form, saveDraft };
}
