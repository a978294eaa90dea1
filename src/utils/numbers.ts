import Big from 'big.js';
import { getFractionDigits, roundAmount } from '../../server/src/domain/money.ts';

const DECIMAL_SEPARATOR = (1.5).toLocaleString().includes(',') ? ',' : '.';
// Creating a format takes far longer than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify(options);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(undefined, options);
  numberFormats.set(key, format);
  return format;
}

function getMoneyFormat(currency: string, minDigits: number, maxDigits: number): Intl.NumberFormat {
  return getNumberFormat({
    style: 'currency',
    currency,
    minimumFractionDigits: minDigits,
    maximumFractionDigits: maxDigits,
  });
}

/** `€1,234.50` */
export function formatMoney(amount: string, currency: string): string {
  const digits = getFractionDigits(currency);
  return getMoneyFormat(currency, digits, digits).format(Number(roundAmount(amount, currency)));
}

/** `€1,235`, for metrics and cards. */
export function formatWholeMoney(amount: string, currency: string): string {
  return getMoneyFormat(currency, 0, 0).format(Number(amount));
}

/** `€0.125`: keeps the decimals that a unit price has beyond the currency's. */
export function formatUnitPrice(amount: string, currency: string): string {
  return getMoneyFormat(currency, getFractionDigits(currency), 6).format(Number(amount));
}

export function formatNumber(value: string | number, maximumFractionDigits = 2): string {
  return getNumberFormat({ maximumFractionDigits }).format(Number(value));
}

/** `1 invoice`, `2 invoices` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = byteCount / 1024;
  return kilobytes < 1024
    ? `${Math.ceil(kilobytes)} KB`
    : `${formatNumber(Math.ceil(kilobytes / 102.4) / 10, 1)} MB`;
}

/** The text that a number field starts with for an API decimal. */
export function formatDecimalInput(value: string | number | null | undefined): string {
  if (value === null || value === undefined) {
    return '';
  }
  return new Big(value).toFixed().replace('.', DECIMAL_SEPARATOR);
}

/**
 * Converts typed text to an API decimal, or null when it is not a number.
 * Either separator is accepted, except where it could be this device's thousands separator.
 */
export function parseDecimal(text: string, decimalSeparator = DECIMAL_SEPARATOR): string | null {
  const compactText = text.replace(/[\s'’]/g, '').replace('−', '-');
  const isAmbiguous =
    /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(compactText) && !compactText.includes(decimalSeparator);
  const isGrouped = /^-?\d{1,3}((,\d{3})+\.|(\.\d{3})+,)\d*$/.test(compactText);
  const ungroupedText = isGrouped ? compactText.replace(/[.,](?=.*[.,])/g, '') : compactText;
  if (isAmbiguous || !/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(ungroupedText)) {
    return null;
  }
  return new Big(ungroupedText.replace(',', '.')).toFixed();
}
