import { randomUUID } from 'node:crypto';
import type { LineInput, LineRecord } from './schemas.ts';

export type VatDefaults = Pick<LineRecord, 'vatPct' | 'vatExemptionReason'>;

/** Fills in a line's defaults. It keeps its id only when it replaces `storedLine`. */
export function buildLineRecord(
  input: LineInput,
  defaults: VatDefaults,
  storedLine?: LineRecord,
): LineRecord {
  const fallback = storedLine ?? { ...defaults, productId: null };
  const {
    productId = fallback.productId,
    vatPct = fallback.vatPct,
    vatExemptionReason = fallback.vatExemptionReason,
  } = input;
  return {
    id: storedLine?.id ?? randomUUID(),
    productId,
    description: input.description,
    qty: input.qty,
    unit: input.unit,
    unitPrice: input.unitPrice,
    vatPct,
    vatExemptionReason: Number(vatPct) === 0 ? vatExemptionReason : null,
  };
}

/** Without `storedLines` every line gets a new id, so another document's lines can be passed. */
export function buildLineRecords(
  inputs: readonly LineInput[],
  defaults: VatDefaults,
  storedLines: readonly LineRecord[] = [],
): LineRecord[] {
  const storedLinesById = new Map(storedLines.map(line => [line.id, line]));
  return inputs.map(input => buildLineRecord(input, defaults, storedLinesById.get(input.id ?? '')));
}
