import type { DocumentBanner } from '../../documents/documentTemplate.ts';
import { formatDate, formatMoney } from '../../documents/formatting.ts';
import type { SalesDocument } from '../../documents/salesDocument.ts';
import { getQuoteWatermark, type QuoteState } from '../../domain/quotes.ts';
import type { Quote } from '../quotes/schemas.ts';

export function buildQuoteDocument(quote: Quote, logoDataUri: string | null): SalesDocument {
  const { seller, buyer, sentDate } = quote;
  return {
    title: 'Quote',
    number: quote.number,
    currency: quote.currency,
    logoDataUri,
    seller: { ...seller, email: seller.billingEmail },
    buyer,
    fields: [
      { label: 'Date', value: sentDate && formatDate(sentDate) },
      { label: 'Valid until', value: formatDate(quote.validUntil) },
      { label: 'Your reference', value: buyer.buyerReference },
      {
        label: 'Accepted by',
        value: quote.customerResponse === 'accepted' ? quote.responderName : null,
      },
    ],
    coverLetter: quote.coverLetter,
    lines: quote.lines,
    watermark: getQuoteWatermark(quote.status),
  };
}

/** What the customer needs to know first: whether the offer stands, and until when. */
export function describeQuoteState(
  quote: Quote,
  state: QuoteState,
): Omit<DocumentBanner, 'pdfUrl'> {
  const { seller, responderName } = quote;
  const validUntil = formatDate(quote.validUntil);
  switch (state) {
    case 'accepted':
      return {
        tone: 'success',
        heading: 'Accepted',
        message: `Thank you, ${responderName}. ${seller.name} has been notified.`,
      };
    case 'declined':
      return {
        tone: 'neutral',
        heading: 'Declined',
        message: `${responderName} declined this quote. ${seller.name} has been notified.`,
      };
    case 'expired':
      return {
        tone: 'danger',
        heading: 'Expired',
        message: `This quote was valid until ${validUntil}. Ask ${seller.name} for a new one.`,
      };
    case 'withdrawn':
      return {
        tone: 'danger',
        heading: 'Withdrawn',
        message: `${seller.name} has withdrawn this quote.`,
      };
    default:
      return {
        tone: 'neutral',
        heading: `Quote for ${formatMoney(quote.total, quote.currency)}`,
        message: `You can accept or decline it until ${validUntil}.`,
      };
  }
}
