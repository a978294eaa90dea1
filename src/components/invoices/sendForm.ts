import { boolean, object, string } from 'yup';
import { MAX_RECIPIENT_COUNT } from '../../../server/src/domain/invoices.ts';
import type { Invoice } from '../../api/invoices';
import { createEmailRule } from '../../utils/validation';

export function parseRecipients(text: string): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

interface MailValues {
  sendsMail: boolean;
  recipients: string;
}

/** Starts from the addresses that the invoice last went to or is scheduled for. */
export function createMailValues(invoice: Invoice): MailValues {
  const emails = invoice.latestMail?.recipientEmails ?? invoice.scheduledRecipientEmails;
  return {
    sendsMail: emails?.length !== 0,
    recipients: emails?.length ? emails.join(', ') : (invoice.buyer.billingEmail ?? ''),
  };
}

export function getRecipientEmails({ sendsMail, recipients }: MailValues): string[] {
  return sendsMail ? parseRecipients(recipients) : [];
}

function describeRecipientProblem(text: string): string | undefined {
  const emails = parseRecipients(text);
  const invalidEmail = emails.find(email => !createEmailRule().isValidSync(email));
  if (emails.length === 0) {
    return 'Enter an e-mail address.';
  }
  if (emails.length > MAX_RECIPIENT_COUNT) {
    return `Enter at most ${MAX_RECIPIENT_COUNT} addresses.`;
  }
  return invalidEmail && `“${invalidEmail}” isn’t a valid e-mail address.`;
}

export const sendFormSchema = object({
  sendsMail: boolean().required(),
  recipients: string()
    .defined()
    .test((text, { parent, createError }) => {
      const message = parent.sendsMail && describeRecipientProblem(text ?? '');
      return message ? createError({ message }) : true;
    }),
});
