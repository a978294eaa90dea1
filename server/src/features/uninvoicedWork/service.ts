import type { Transaction } from '../../database/transaction.ts';
import { buildTimeLines } from '../../domain/timeLines.ts';
import { calculateDocumentTotals, calculateLineAmounts } from '../../domain/totals.ts';
import { ApiError, InvalidFieldError, requireRow } from '../../errors.ts';
import { getBillingDefaults, getProjectAccountId } from '../invoices/defaultsQueries.ts';
import { clearBillableFlags, getUninvoicedTime, listTimeEntryLinks } from './queries.ts';
import type { UninvoicedWork, UninvoicedWorkQuery } from './schemas.ts';

/** What `POST /invoices` with `includeUninvoiced` and the same parameters would bill. */
export async function getUninvoicedWork(
  transaction: Transaction,
  query: UninvoicedWorkQuery,
): Promise<UninvoicedWork> {
  const { projectId, until, groupBy } = query;
  const accountId =
    query.accountId ?? (projectId && (await getProjectAccountId(transaction, projectId)));
  if (!accountId) {
    throw new InvalidFieldError('accountId', 'Expected accountId or a customer projectId.');
  }

  const defaults = await getBillingDefaults(transaction, { ...query, accountId });
  const { currency, vatPct } = defaults;
  const time = await getUninvoicedTime(transaction, { accountId, projectId, currency, until });
  const lines = buildTimeLines(time.timeEntries, groupBy ?? 'project').map(line => ({
    ...line,
    vatPct,
    ...calculateLineAmounts({ ...line, vatPct }, currency),
  }));
  return { accountId, ...defaults, ...time, lines, ...calculateDocumentTotals(lines, currency) };
}

export async function markWorkNonBillable(
  transaction: Transaction,
  timeEntryIds: string[],
): Promise<void> {
  const links = await listTimeEntryLinks(transaction, timeEntryIds);
  const linksById = new Map(links.map(link => [link.id, link]));
  for (const entryId of timeEntryIds) {
    const { invoiceId } = requireRow(linksById.get(entryId), 'Time entry', entryId);
    if (invoiceId) {
      throw new ApiError('record_locked', `Time entry ${entryId} is on invoice ${invoiceId}.`);
    }
  }
  await clearBillableFlags(transaction, timeEntryIds);
}
