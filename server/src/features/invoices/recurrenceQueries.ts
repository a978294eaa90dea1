import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import type { RecurrenceState } from '../../domain/recurrence.ts';

export async function updateRecurrence(
  transaction: Transaction,
  invoiceId: string,
  state: RecurrenceState,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE invoices
    SET recurrence = ${state.recurrence},
      next_run = ${state.nextRun},
      recurrence_anchor_date = ${state.recurrenceAnchorDate},
      recurrence_end_date = ${state.recurrenceEndDate}
    WHERE id = ${invoiceId}`);
}

/** Points the invoices that `oldSourceId` created, except the new source, to `newSourceId`. */
export async function reassignRecurrenceSource(
  transaction: Transaction,
  oldSourceId: string,
  newSourceId: string,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE invoices
    SET recurrence_source_id = nullif(${newSourceId}::uuid, id)
    WHERE recurrence_source_id = ${oldSourceId}`);
}
