import type { MemberTransaction } from '../../database/transaction.ts';
import type { RowErrorCode } from '../../domain/imports.ts';
import { formatInvoiceNumber } from '../../domain/invoices.ts';
import { IMPORTERS } from './importers/importers.ts';
import type { ImportFile } from './parsing/importFile.ts';
import { ImportPlan } from './plan/plan.ts';
import { storePlan } from './plan/queries.ts';
import { convertRowError } from './rowError.ts';
import type { ImportError, ImportOptions, ImportPreview, ImportResult } from './schemas.ts';

const MAX_PREVIEW_ROW_COUNT = 10;
const MAX_LISTED_COUNT = 100;
const RELATED_TABLES = ['accounts', 'projects', 'stages', 'tasks', 'members'] as const;
const AMBIGUITY_CODES: RowErrorCode[] = ['ambiguous_date', 'ambiguous_number'];

interface Outcome {
  rows: ImportPreview['rows'];
  errors: ImportError[];
}

async function planRecords(plan: ImportPlan, file: ImportFile): Promise<Outcome> {
  const planner = await IMPORTERS[plan.options.kind].loadPlanner(plan);
  const outcome: Outcome = { rows: [], errors: [...file.errors] };
  for (const { rowNumber, values } of file.records) {
    try {
      outcome.rows.push({
        rowNumber,
        values,
        isDuplicate: planner.planRecord(values) === 'duplicate',
      });
    } catch (error) {
      outcome.errors.push(convertRowError(error, rowNumber));
    }
  }
  outcome.errors.sort((first, second) => first.rowNumber - second.rowNumber);
  return outcome;
}

/** Every unmapped field, and the first example of each ambiguity. */
function listQuestions(errors: ImportError[]): ImportError[] {
  return [
    ...errors.filter(error => error.code === 'unmapped_field'),
    ...AMBIGUITY_CODES.flatMap(code => errors.find(error => error.code === code) ?? []),
  ];
}

function listRelatedRecords(plan: ImportPlan): ImportPreview['relatedRecords'] {
  return RELATED_TABLES.filter(type => type !== plan.options.kind)
    .map(type => {
      const rows = plan.getRows(type);
      const names = rows.slice(0, MAX_LISTED_COUNT).map(row => String(row.name ?? row.title));
      return { type, count: rows.length, names };
    })
    .filter(({ count }) => count > 0);
}

function buildPreview(
  plan: ImportPlan,
  file: ImportFile,
  { rows, errors }: Outcome,
): ImportPreview {
  const { raisedCounter } = plan;
  const duplicateCount = rows.filter(row => row.isDuplicate).length;
  return {
    columns: file.columns,
    rows: rows.slice(0, MAX_PREVIEW_ROW_COUNT),
    newCount: rows.length - duplicateCount,
    duplicateCount,
    invalidCount: errors.length,
    questions: listQuestions(errors),
    relatedRecords: listRelatedRecords(plan),
    people: plan.people.slice(0, MAX_LISTED_COUNT),
    nextInvoiceNumber: raisedCounter
      ? formatInvoiceNumber(raisedCounter.prefix, raisedCounter.nextValue)
      : null,
  };
}

/** Stores all new records or, when a question or an unskipped error remains, none. */
export async function runImport(
  transaction: MemberTransaction,
  file: ImportFile,
  options: ImportOptions,
): Promise<ImportResult> {
  const plan = new ImportPlan(transaction, options);
  const outcome = await planRecords(plan, file);
  const preview = buildPreview(plan, file, outcome);
  const isRefused =
    preview.questions.length > 0 || (preview.invalidCount > 0 && !options.skipInvalidRows);

  if (!isRefused && !options.dryRun) {
    await storePlan(plan);
  }
  return {
    createdCount: isRefused ? 0 : preview.newCount,
    skippedCount: isRefused ? 0 : preview.duplicateCount + preview.invalidCount,
    errors: outcome.errors.slice(0, MAX_LISTED_COUNT),
    mapping: file.mapping,
    preview,
  };
}
