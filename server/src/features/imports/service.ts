import type { MemberTransaction } from '../../database/transaction.ts';
import type { Planner } from './importers/importer.ts';
import { IMPORTERS } from './importers/importers.ts';
import { ImportOutcome } from './outcome.ts';
import type { ImportFile, RecordBatch } from './parsing/importFile.ts';
import { ImportPlan } from './plan/plan.ts';
import { beginImport, finishImport, insertPlannedRows, rollBackImport } from './plan/queries.ts';
import { convertRowError } from './rowError.ts';
import type {
  ImportError,
  ImportOptions,
  ImportPreview,
  ImportResult,
  ImportValues,
} from './schemas.ts';

async function planBatch(
  planner: Planner<ImportValues>,
  batch: RecordBatch,
): Promise<{ rows: ImportPreview['rows']; errors: ImportError[] }> {
  await planner.prepareBatch?.(batch.records.map(record => record.values));
  const rows: ImportPreview['rows'] = [];
  const errors = [...batch.errors];
  for (const { rowNumber, values } of batch.records) {
    try {
      rows.push({ rowNumber, values, isDuplicate: planner.planRecord(values) === 'duplicate' });
    } catch (error) {
      errors.push(convertRowError(error, rowNumber));
    }
  }
  errors.sort((first, second) => first.rowNumber - second.rowNumber);
  return { rows, errors };
}

/** Stores all new records or, when a question or an unskipped error remains, none. */
export async function runImport(
  transaction: MemberTransaction,
  file: ImportFile,
  options: ImportOptions,
): Promise<ImportResult> {
  const plan = new ImportPlan(transaction, options);
  const planner = await IMPORTERS[options.kind].loadPlanner(plan);
  const outcome = new ImportOutcome(plan);
  const shouldStore = (): boolean => !options.dryRun && !outcome.isRefused();

  await beginImport(transaction);
  for await (const batch of file.batches) {
    const { rows, errors } = await planBatch(planner, batch);
    outcome.addBatch(rows, errors);
    if (shouldStore()) {
      await insertPlannedRows(plan);
    }
    plan.clearRows();
  }
  await (shouldStore() ? finishImport(plan) : rollBackImport(transaction));
  return outcome.buildResult(file);
}
