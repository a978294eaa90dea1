import { getDocumentName } from '../../documents/salesDocument.ts';
import { renderMailBody } from '../../mail/mailBody.ts';
import type { Mail } from '../../mail/mailer.ts';
import { describeInvoiceState } from './invoiceContent.ts';
import type { LoadedInvoice } from './service.ts';

export function buildInvoiceMail(
  { invoice, document }: LoadedInvoice,
  url: string,
  isReminder = false,
): Omit<Mail, 'to' | 'attachments'> {
  const { seller } = invoice;
  const subject = `${isReminder ? 'Reminder: ' : ''}${getDocumentName(document)} from ${seller.name}`;
  const state = describeInvoiceState(invoice);
  const paymentText = document.paymentFields
    ?.filter(field => field.value)
    .map(field => `${field.label}: ${field.value}`)
    .join('\n');
  const paragraphs = [
    document.coverLetter,
    `${state.heading}. ${state.message}`,
    paymentText,
    isReminder ? 'If you have already paid, please ignore this reminder.' : document.note,
  ];
  return {
    senderName: seller.name,
    replyTo: seller.billingEmail ?? undefined,
    subject,
    ...renderMailBody({
      heading: subject,
      paragraphs: paragraphs.flatMap(paragraph => paragraph || []),
      link: { label: 'View invoice', url },
    }),
  };
}
