import { createFileName } from '../domain/fileNames.ts';
import type { LineUnit, PricedLine, VatExemptionReason } from '../domain/totals.ts';

export interface DocumentParty {
  name: string;
  street: string | null;
  postalCode: string | null;
  city: string | null;
  country: string | null;
  vatId: string | null;
  email?: string | null;
}

export interface DocumentLine extends PricedLine {
  description: string;
  unit: LineUnit;
  vatExemptionReason: VatExemptionReason | null;
}

/** Omitted from the document when `value` is null. */
export interface DocumentField {
  label: string;
  value: string | null;
}

/** The content of a quote, an order, an invoice or a credit note. */
export interface SalesDocument {
  title: 'Quote' | 'Order' | 'Invoice' | 'Credit note';
  number: string | null;
  currency: string;
  logoDataUri: string | null;
  seller: DocumentParty;
  buyer: DocumentParty;
  /** Dates and references, beside the parties. */
  fields: DocumentField[];
  coverLetter?: string | null;
  lines: DocumentLine[];
  /** Rows below the total, such as payments and the balance. */
  settlementFields?: DocumentField[];
  paymentFields?: DocumentField[];
  note?: string | null;
  /** One word across every page, such as `Draft`. */
  watermark?: string | null;
}

export function getDocumentName({ title, number }: SalesDocument): string {
  return number ? `${title} ${number}` : title;
}

export function getPdfFileName(document: SalesDocument): string {
  return `${createFileName(getDocumentName(document))}.pdf`;
}
