import type { ReactElement } from 'react';
import { object, string } from 'yup';
import type { CustomerResponse } from '../../../server/src/domain/quotes.ts';
import { recordQuoteResponse, type Quote } from '../../api/quotes';
import { ChipField } from '../../components/forms/ChipField';
import { FormDialog } from '../../components/forms/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { createNoteRule, createTextRule } from '../../utils/validation';

const RESPONSE_OPTIONS = [
  { value: 'accepted', label: 'Accepted' },
  { value: 'declined', label: 'Declined' },
];

const RESPONSE_SCHEMA = object({
  response: string<CustomerResponse>().required(),
  name: createTextRule().required('Enter who answered.'),
  comment: createNoteRule(),
});

/** Records an answer that the customer gave outside the link. */
export function ResponseDialog({
  quote,
  onClose,
}: {
  quote: Quote;
  onClose(): void;
}): ReactElement {
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: { response: 'accepted', name: '', comment: '' },
    schema: RESPONSE_SCHEMA,
    async onSubmit(values) {
      await sendRequest(recordQuoteResponse(quote.id, values));
      showToast(`${quote.number} marked as ${values.response}`);
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title="Record answer"
      subtitle="For an answer by phone, e-mail or on paper. It can’t be changed afterwards."
      onClose={onClose}
    >
      <ChipField name="response" label="Answer" options={RESPONSE_OPTIONS} />
      <TextField name="name" label="Answered by" autoCapitalize="words" />
      <TextField name="comment" label="Comment" multiline />
    </FormDialog>
  );
}
