import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { calculateMinutes } from '../../domain/duration.ts';
import { selectTimeEntries } from './queries.ts';
import type { TimeEntry } from './schemas.ts';

export function findRunningEntry(
  transaction: Transaction,
  memberId: string,
): Promise<TimeEntry | undefined> {
  return transaction.queryOptionalRow(sql`
    ${selectTimeEntries(transaction)}
    WHERE entries.member_id = ${memberId} AND entries.ended_at IS NULL`);
}

/** The member's most recent finished entry on a project that is still active. */
export function findLastEntry(
  transaction: Transaction,
  memberId: string,
): Promise<TimeEntry | undefined> {
  return transaction.queryOptionalRow(sql`
    ${selectTimeEntries(transaction)}
    WHERE entries.member_id = ${memberId}
      AND entries.ended_at IS NOT NULL
      AND projects.status = 'active'
    ORDER BY entries.started_at DESC, entries.id DESC
    LIMIT 1`);
}

/** The start of the member's first timer after `instant`, if any. */
export async function findNextTimerStart(
  transaction: Transaction,
  memberId: string,
  instant: string,
): Promise<string | null> {
  const { start } = await transaction.queryRow<{ start: string | null }>(sql`
    SELECT min(started_at) AS start
    FROM time_entries
    WHERE member_id = ${memberId} AND started_at > ${instant} AND (is_timer OR ended_at IS NULL)`);
  return start;
}

/** The earliest stop wins. A locked, manual or manually edited entry keeps its end. */
export async function isStopApplicable(
  transaction: Transaction,
  entryId: string,
  end: string,
): Promise<boolean> {
  const { isApplicable } = await transaction.queryRow<{ isApplicable: boolean }>(sql`
    SELECT ended_at IS NULL
      OR (ended_at > ${end} AND is_timer AND NOT is_end_edited AND invoice_id IS NULL)
      AS is_applicable
    FROM time_entries
    WHERE id = ${entryId}`);
  return isApplicable;
}

export function updateTimerEnd(
  transaction: Transaction,
  entry: TimeEntry,
  end: string,
): Promise<TimeEntry> {
  return transaction.queryRow(sql`
    WITH updated AS (
      UPDATE time_entries
      SET ended_at = ${end}, minutes = ${calculateMinutes(entry.start, end)}
      WHERE id = ${entry.id}
      RETURNING *)
    ${selectTimeEntries(transaction, sql`updated`)}`);
}

/** Stops the member's timer, if one runs, at the server's time and without confirmation. */
export async function stopRunningTimer(transaction: Transaction, memberId: string): Promise<void> {
  const entry = await findRunningEntry(transaction, memberId);
  if (entry) {
    // A device whose clock is fast can have supplied a start after the server's time.
    const end = entry.start > transaction.now ? entry.start : transaction.now;
    await updateTimerEnd(transaction, entry, end);
  }
}
