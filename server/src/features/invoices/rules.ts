import { MAX_LINE_COUNT } from '../../domain/limits.ts';
import { ApiError, createFieldError, InvalidFieldError } from '../../errors.ts';
import { requireDateOrder } from '../../rules.ts';
import { buildLineRecord, type VatDefaults } from '../lines/rules.ts';
import type { LineInput } from '../lines/schemas.ts';
import type { DraftRequest } from './draftSchemas.ts';
import type { StoredLine } from './lineQueries.ts';
import type { DraftFields } from './queries.ts';
import type { Invoice } from './schemas.ts';

export function validateDates(draft: DraftFields): void {
  requireDateOrder(draft, 'issueDate', 'dueDate');
  requireDateOrder(draft, 'periodStart', 'periodEnd');
}

export function validateLineCount(request: DraftRequest, lineCount: number): void {
  if (request.includeUninvoiced && lineCount === 0) {
    throw new ApiError(
      'nothing_to_invoice',
      `Account ${request.accountId} has no matching uninvoiced work.`,
    );
  }
  if (lineCount > MAX_LINE_COUNT) {
    throw new InvalidFieldError(
      'groupBy',
      `The invoice would have ${lineCount} lines; expected at most ${MAX_LINE_COUNT}.`,
    );
  }
}

/** Fills in a line's defaults. It keeps its id only when it replaces `storedLine`. */
export function completeLine(
  input: LineInput,
  defaults: VatDefaults,
  storedLine?: StoredLine,
): StoredLine {
  return {
    ...buildLineRecord(input, defaults, storedLine),
    kind: storedLine?.kind ?? 'manual',
    projectId: storedLine?.projectId ?? null,
  };
}

/** Work is priced for one account and currency, so its lines cannot follow a change of either. */
export function requireMatchingWork(
  stored: Invoice,
  draft: DraftFields,
  lines: StoredLine[],
): void {
  const workLines = lines.filter(line => line.projectId);
  const changedField = Object.entries({
    accountId: draft.accountId !== stored.accountId,
    currency: draft.currency !== stored.currency,
    projectId: draft.projectId && workLines.some(line => line.projectId !== draft.projectId),
  }).find(([, isChanged]) => isChanged)?.[0];
  if (workLines.length > 0 && changedField) {
    const message = `The field cannot change while invoice ${draft.id} bills work.`;
    throw createFieldError('record_locked', changedField, message);
  }
}
