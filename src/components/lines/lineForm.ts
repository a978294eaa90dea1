import { array, object, string } from 'yup';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import {
  convertMinutesToQuantity,
  convertQuantityToMinutes,
} from '../../../server/src/domain/quantity.ts';
import {
  calculateLineAmounts,
  type LineUnit,
  type PricedLine,
  type VatExemptionReason,
} from '../../../server/src/domain/totals.ts';
import type { Line } from '../../api/documents';
import { formatAmountInput } from '../../utils/amountInput';
import { parseDuration } from '../../utils/durations';
import { formatDecimalInput, parseDecimal } from '../../utils/numbers';
import {
  createChoiceRule,
  createDecimalRule,
  createNoteRule,
  createPercentRule,
} from '../../utils/validation';

/** A line as typed. `LINES_RULE` casts it to the API's form. */
export interface LineValues {
  /** The React key, which a line needs before the server gives it an `id`. */
  key: string;
  id?: string;
  productId?: string | null;
  description: string;
  /** Read-only text below the description, such as `18 time entries`. */
  caption?: string;
  qty: string;
  unit: LineUnit;
  unitPrice: string;
  vatPct: string;
  vatExemptionReason: VatExemptionReason | null;
}

export type DefaultVat = Pick<Line, 'vatPct' | 'vatExemptionReason'>;

/** Converts a duration such as `1:30` or `-90m` to decimal hours. Other text is unchanged. */
function convertDurationText(text: string): string {
  const isNegative = text.trim().startsWith('-');
  const minutes = parseDecimal(text) === null ? parseDuration(text.replace(/^\s*-/, '')) : null;
  return minutes === null ? text : convertMinutesToQuantity(isNegative ? -minutes : minutes);
}

function parseQuantity({ qty, unit }: LineValues): string | null {
  return parseDecimal(unit === 'hour' ? convertDurationText(qty) : qty);
}

function formatQuantityInput(qty: string, unit: LineUnit): string {
  const minutes = unit === 'hour' ? convertQuantityToMinutes(qty) : null;
  return minutes === null ? formatDecimalInput(qty) : formatMinutes(minutes);
}

const SIGNED_DECIMAL_RULE = createDecimalRule({ fractionDigits: 6, allowsNegative: true });

export const LINES_RULE = array(
  object({
    id: string(),
    productId: string().nullable(),
    description: createNoteRule().required('Enter a description.'),
    unit: string<LineUnit>().required(),
    qty: SIGNED_DECIMAL_RULE.required('Enter a quantity.').when('unit', {
      is: 'hour',
      then: rule => string().transform(convertDurationText).concat(rule),
    }),
    unitPrice: SIGNED_DECIMAL_RULE.required('Enter a price.'),
    vatPct: createPercentRule().required('Enter the VAT rate.'),
    vatExemptionReason: createChoiceRule<VatExemptionReason>(),
  }),
).required();

export function createLineValues(line: Omit<Line, 'net' | 'vat'>): LineValues {
  return {
    key: line.id,
    id: line.id,
    productId: line.productId,
    description: line.description,
    qty: formatQuantityInput(line.qty, line.unit),
    unit: line.unit,
    unitPrice: formatAmountInput(line.unitPrice),
    vatPct: formatDecimalInput(line.vatPct),
    vatExemptionReason: line.vatExemptionReason,
  };
}

export function createEmptyLine(defaultVat: DefaultVat): LineValues {
  return {
    key: 'empty',
    description: '',
    qty: '1',
    unit: 'piece',
    unitPrice: '',
    vatPct: formatDecimalInput(defaultVat.vatPct),
    vatExemptionReason: defaultVat.vatExemptionReason,
  };
}

/** Keeps the quantity and rewrites it in the new unit's notation: `1:30` hours are `1.5` days. */
export function changeUnit(line: LineValues, unit: LineUnit): LineValues {
  const qty = parseQuantity(line);
  return { ...line, unit, qty: qty === null ? line.qty : formatQuantityInput(qty, unit) };
}

/** The numbers for live totals. Text that is not a number yet counts as 0. */
export function parsePricedLine(line: LineValues): PricedLine {
  return {
    qty: parseQuantity(line) ?? '0',
    unitPrice: parseDecimal(line.unitPrice) ?? '0',
    vatPct: parseDecimal(line.vatPct) ?? '0',
  };
}

/** A typed line as a read-only one, for a preview. */
export function parseLine(line: LineValues, currency: string): Line {
  const pricedLine = parsePricedLine(line);
  return {
    ...line,
    ...pricedLine,
    ...calculateLineAmounts(pricedLine, currency),
    id: line.key,
    vatExemptionReason: pricedLine.vatPct === '0' ? line.vatExemptionReason : null,
  };
}
