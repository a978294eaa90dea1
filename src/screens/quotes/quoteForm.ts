import { object, string, type InferType } from 'yup';
import { addDaysToDate } from '../../../server/src/domain/periods.ts';
import {
  applyQuoteTemplate,
  DEFAULT_VALIDITY_DAYS,
  type TemplateContext,
} from '../../../server/src/domain/quotes.ts';
import type { Quote } from '../../api/quotes';
import type { QuoteTemplate } from '../../api/quoteTemplates';
import { createLineValues, LINES_RULE, type LineValues } from '../../components/lines/lineForm';
import { createChoiceRule, createNoteRule } from '../../utils/validation';

export interface QuoteValues extends Pick<Quote, 'templateId' | 'validUntil' | 'coverLetter'> {
  lines: LineValues[];
}

export const QUOTE_SCHEMA = object({
  templateId: createChoiceRule(),
  validUntil: string().required('Choose a date.'),
  coverLetter: createNoteRule(),
  lines: LINES_RULE,
});

export type ParsedQuote = InferType<typeof QUOTE_SCHEMA>;

export function createQuoteValues(quote: Quote): QuoteValues {
  const { templateId, validUntil, coverLetter, lines } = quote;
  return { templateId, validUntil, coverLetter, lines: lines.map(createLineValues) };
}

/** The values of a new quote; blank without `template`. */
export function createTemplateValues(
  template: QuoteTemplate | undefined,
  context: TemplateContext,
  today: string,
): QuoteValues {
  const { coverLetter, lines } = applyQuoteTemplate(
    template ?? { coverLetter: '', defaultLines: [] },
    context,
  );
  return {
    templateId: template?.id ?? null,
    validUntil: addDaysToDate(today, template?.validityDays ?? DEFAULT_VALIDITY_DAYS),
    coverLetter,
    lines: lines.map(line => ({ ...createLineValues(line), id: undefined })),
  };
}
