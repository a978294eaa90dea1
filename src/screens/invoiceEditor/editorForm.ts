import { object, type StringSchema } from 'yup';
import type { Invoice } from '../../api/invoices';
import { getLineCaption } from '../../components/invoices/invoiceLabels';
import {
  createEmptyLine,
  createLineValues,
  LINES_RULE,
  type DefaultVat,
  type LineValues,
} from '../../components/lines/lineForm';
import { formatDecimalInput } from '../../utils/numbers';
import { createChoiceRule, createNoteRule } from '../../utils/validation';

export type EditorValues = Pick<
  Invoice,
  'issueDate' | 'dueDate' | 'periodStart' | 'periodEnd' | 'note' | 'currency' | 'rateToBase'
> & { lines: LineValues[] };

function createEndDateRule(startField: string, message: string): StringSchema<string | null> {
  return createChoiceRule().test('not-before-start', message, (endDate, { parent }) => {
    const startDate: string | null = parent[startField];
    return !startDate || !endDate || endDate >= startDate;
  });
}

export const EDITOR_SCHEMA = object({
  issueDate: createChoiceRule(),
  dueDate: createEndDateRule('issueDate', 'Choose the issue date or a later one.'),
  periodStart: createChoiceRule(),
  periodEnd: createEndDateRule('periodStart', 'Choose the period’s start or a later date.'),
  note: createNoteRule(),
  currency: createChoiceRule().required(),
  lines: LINES_RULE,
});

export function createEditorValues(invoice: Invoice, defaultVat: DefaultVat): EditorValues {
  const { issueDate, dueDate, periodStart, periodEnd, note } = invoice;
  const lines = invoice.lines.map(line => ({
    ...createLineValues(line),
    caption: getLineCaption(line),
  }));
  return {
    issueDate,
    dueDate,
    periodStart,
    periodEnd,
    note,
    currency: invoice.currency,
    rateToBase: invoice.isRateRequired ? '' : formatDecimalInput(invoice.rateToBase),
    lines: lines.length > 0 ? lines : [createEmptyLine(defaultVat)],
  };
}
