import { object, type StringSchema } from 'yup';
import type { Invoice } from '../../api/invoices';
import {
  createEmptyLine,
  createLineValues,
  LINES_RULE,
  type DefaultVat,
  type LineValues,
} from '../../components/lines/lineForm';
import { createChoiceRule, createNoteRule } from '../../utils/validation';
import { formatEntryCount } from './timeSelection';

export type EditorValues = Pick<
  Invoice,
  'issueDate' | 'dueDate' | 'periodStart' | 'periodEnd' | 'note'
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
  lines: LINES_RULE,
});

export function createEditorValues(invoice: Invoice, defaultVat: DefaultVat): EditorValues {
  const { issueDate, dueDate, periodStart, periodEnd, note } = invoice;
  const lines = invoice.lines.map(line => ({
    ...createLineValues(line),
    caption: line.timeEntryCount > 0 ? formatEntryCount(line.timeEntryCount) : '',
  }));
  return {
    issueDate,
    dueDate,
    periodStart,
    periodEnd,
    note,
    lines: lines.length > 0 ? lines : [createEmptyLine(defaultVat)],
  };
}
