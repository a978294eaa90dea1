import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction.ts';
import { DEFAULT_VALIDITY_DAYS } from '../../domain/quotes.ts';
import { replaceLines } from '../lines/queries.ts';
import { buildLineRecords } from '../lines/rules.ts';
import type { LineInput, LineRecord } from '../lines/schemas.ts';
import { getWorkspace } from '../workspace/queries.ts';
import {
  getQuoteTemplate,
  insertQuoteTemplate,
  TEMPLATE_LINES,
  updateQuoteTemplate,
} from './queries.ts';
import type { NewQuoteTemplate, QuoteTemplate, QuoteTemplateChanges } from './schemas.ts';

const DEFAULT_COVER_LETTER = [
  'Hello,',
  'Thank you for your interest. Here is our quote for {deal}. We are happy to answer any questions.',
  'Kind regards,\n{sender}',
].join('\n\n');

async function replaceTemplateLines(
  transaction: Transaction,
  templateId: string,
  inputs: LineInput[],
  storedLines: LineRecord[] = [],
): Promise<void> {
  const { defaultVatPct } = await getWorkspace(transaction);
  const vatDefaults = { vatPct: defaultVatPct, vatExemptionReason: null };
  const lines = buildLineRecords(inputs, vatDefaults, storedLines);
  await replaceLines(transaction, TEMPLATE_LINES, templateId, lines);
}

export async function createQuoteTemplate(
  transaction: Transaction,
  request: NewQuoteTemplate,
): Promise<QuoteTemplate> {
  const { id = randomUUID(), coverLetter = '', validityDays = DEFAULT_VALIDITY_DAYS } = request;
  await insertQuoteTemplate(transaction, { id, name: request.name, coverLetter, validityDays });
  if (request.defaultLines) {
    await replaceTemplateLines(transaction, id, request.defaultLines);
  }
  return getQuoteTemplate(transaction, id);
}

export async function changeQuoteTemplate(
  transaction: Transaction,
  templateId: string,
  changes: QuoteTemplateChanges,
): Promise<QuoteTemplate> {
  const stored = await getQuoteTemplate(transaction, templateId);
  await updateQuoteTemplate(transaction, { ...stored, ...changes });
  if (changes.defaultLines) {
    await replaceTemplateLines(transaction, templateId, changes.defaultLines, stored.defaultLines);
  }
  return getQuoteTemplate(transaction, templateId);
}

export function createDefaultQuoteTemplate(transaction: Transaction): Promise<void> {
  return insertQuoteTemplate(transaction, {
    id: randomUUID(),
    name: 'Standard quote',
    coverLetter: DEFAULT_COVER_LETTER,
    validityDays: DEFAULT_VALIDITY_DAYS,
  });
}
