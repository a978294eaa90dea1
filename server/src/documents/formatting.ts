import Big from 'big.js';
import { getFractionDigits } from '../domain/money.ts';

const LOCALE = 'en-GB';
const MAX_PRICE_FRACTION_DIGITS = 6;

const dateFormat = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeZone: 'UTC' });
const regionNames = new Intl.DisplayNames(LOCALE, { type: 'region' });
const moneyFormats = new Map<string, Intl.NumberFormat>();

// Cached because a document formats up to 2,000 amounts and construction dominates the cost.
function getMoneyFormat(currency: string): Intl.NumberFormat {
  const moneyFormat =
    moneyFormats.get(currency) ??
    new Intl.NumberFormat(LOCALE, {
      style: 'currency',
      currency,
      minimumFractionDigits: getFractionDigits(currency),
      maximumFractionDigits: MAX_PRICE_FRACTION_DIGITS,
      signDisplay: 'negative',
    });
  moneyFormats.set(currency, moneyFormat);
  return moneyFormat;
}

/** Formats an amount or a unit price without rounding it. */
export function formatMoney(amount: string, currency: string): string {
  return getMoneyFormat(currency).format(amount as Intl.StringNumericLiteral);
}

export function formatPercent(percent: string): string {
  return `${new Big(percent).toFixed()}%`;
}

/** Formats `2027-01-11` as `11 Jan 2027`. */
export function formatDate(date: string): string {
  return dateFormat.format(new Date(date));
}

export function formatCountry(countryCode: string): string {
  return regionNames.of(countryCode) ?? countryCode;
}

/** Groups an IBAN by four characters. Another kind of account number is returned unchanged. */
export function formatIban(iban: string): string {
  return /^[A-Z]{2}\d{2}[A-Z\d]+$/.test(iban) ? iban.replace(/.{4}(?!$)/g, '$& ') : iban;
}
