import type { LineUnit, VatExemptionReason } from '../../../server/src/domain/totals.ts';
import { formatNumber } from '../../utils/numbers';

export const LINE_FIELD_LABELS = {
  description: 'Description',
  qty: 'Qty',
  unitPrice: 'Unit price',
  vatPct: 'VAT %',
};

export const UNIT_LABELS: Record<LineUnit, string> = {
  piece: 'Pieces',
  hour: 'Hours',
  day: 'Days',
  month: 'Months',
};

export const UNIT_ABBREVIATIONS: Record<LineUnit, string> = {
  piece: 'pcs',
  hour: 'h',
  day: 'days',
  month: 'mo',
};

export const EXEMPTION_LABELS: Record<VatExemptionReason, string> = {
  reverse_charge: 'Reverse charge',
  exempt: 'Exempt from VAT',
};

export function formatVatPct(vatPct: string): string {
  return `${formatNumber(vatPct, 4)}%`;
}
