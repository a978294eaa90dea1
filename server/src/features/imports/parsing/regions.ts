import { normalizeKeyword } from '../names.ts';

const COUNTRY_LOCALES = ['en', 'de', 'fi', 'sv', 'fr', 'es'];
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
const CURRENCIES_BY_SYMBOL = { '€': 'EUR', '£': 'GBP', '¥': 'JPY', $: 'USD' };
const DOLLAR_CURRENCIES = ['AUD', 'CAD', 'HKD', 'MXN', 'NZD', 'SGD'];

function listCountryNames(locale: string): [string, string][] {
  const displayNames = new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' });
  return LETTERS.flatMap(first => LETTERS.map(second => first + second)).flatMap(code => {
    const name = displayNames.of(code);
    // Replaces a retired code, such as UK or DD, with the current one.
    const currentCode = new Intl.Locale(`und-${code}`).region ?? code;
    return name
      ? [code, name].map<[string, string]>(text => [normalizeKeyword(text), currentCode])
      : [];
  });
}

const COUNTRIES_BY_KEYWORD = new Map([
  ...COUNTRY_LOCALES.flatMap(listCountryNames),
  ['usa', 'US'],
  ['unitedstatesofamerica', 'US'],
  ['greatbritain', 'GB'],
  ['england', 'GB'],
  ['thenetherlands', 'NL'],
  ['czechrepublic', 'CZ'],
  ['turkey', 'TR'],
]);

/** The ISO 3166 code for a country's code or name. */
export function parseCountry(text: string): string | undefined {
  return COUNTRIES_BY_KEYWORD.get(normalizeKeyword(text));
}

export function isCurrencyCode(text: string): boolean {
  return CURRENCY_CODES.has(text.toUpperCase());
}

/** Finds the currency in `eur`, `Euro - EUR`, `Amount (EUR)` or `€120`. */
export function findCurrency(text: string, baseCurrency: string): string | undefined {
  const code = /(?:^|[-–(（\d]\s*)([a-z]{3})(?:[)）]?$|\s*[-\d])/i.exec(text)?.[1];
  if (code && isCurrencyCode(code)) {
    return code.toUpperCase();
  }
  if (text.includes('$') && DOLLAR_CURRENCIES.includes(baseCurrency)) {
    return baseCurrency;
  }
  return Object.entries(CURRENCIES_BY_SYMBOL).find(([symbol]) => text.includes(symbol))?.[1];
}
