import type { ReactElement } from 'react';
import type { Invoice } from '../../api/invoices';
import { Facts } from '../../components/ui/Facts';
import { useSession } from '../../context/session';
import { formatDate } from '../../utils/dates';
import { formatCount, formatNumber } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

const RATE_FRACTION_DIGITS = 6;
const MAIL_LABELS = { waiting: 'Sending to', delivered: 'Delivered to', failed: 'Addressed to' };

export function InvoiceFacts({ invoice }: { invoice: Invoice }): ReactElement {
  const { baseCurrency } = useSession().workspace;
  const { issueDate, dueDate, paidDate, periodStart, periodEnd, latestMail, currency } = invoice;
  const paymentTerms = `${formatCount(invoice.paymentTermDays, 'day')} after issue`;
  const period = [periodStart, periodEnd].map(date => date && formatDate(date));
  const rate = formatNumber(invoice.rateToBase, RATE_FRACTION_DIGITS);

  return (
    <Facts
      facts={[
        {
          label: invoice.number ? 'Issued' : 'Issue date',
          value: issueDate ? formatDate(issueDate) : 'When sent',
        },
        { label: 'Due', value: dueDate ? formatDate(dueDate) : paymentTerms },
        { label: invoice.isCredited ? 'Settled' : 'Paid', value: paidDate && formatDate(paidDate) },
        latestMail
          ? { label: MAIL_LABELS[latestMail.status], value: latestMail.recipientEmails.join('\n') }
          : { label: 'E-mail', value: invoice.status === 'sent' && 'Not e-mailed' },
        { label: 'Service period', value: joinParts(period, ' – ') },
        { label: 'Buyer reference', value: invoice.buyer.buyerReference },
        {
          label: 'Exchange rate',
          value:
            currency !== baseCurrency &&
            !invoice.isRateRequired &&
            `1 ${currency} = ${rate} ${baseCurrency}`,
        },
      ]}
    />
  );
}
