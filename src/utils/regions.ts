import { countries, type TCountryCode } from 'countries-list';

export interface RegionOption {
  value: string;
  label: string;
}

export const COUNTRY_OPTIONS: RegionOption[] = Object.entries(countries)
  .map(([code, country]) => ({ value: code, label: country.name }))
  .sort((first, second) => first.label.localeCompare(second.label));

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'SEK', 'NOK', 'DKK', 'CHF', 'JPY', 'AUD', 'CAD'];
const NATIONAL_CURRENCIES = Object.values(countries).flatMap(({ currency }) =>
  currency.slice(0, 1),
);

/** The common currencies first, then the others by code. */
export const CURRENCY_OPTIONS: RegionOption[] = [
  ...new Set([...COMMON_CURRENCIES, ...NATIONAL_CURRENCIES.sort()]),
].map(code => ({ value: code, label: code }));

export function getCountryName(code: string): string {
  return code in countries ? countries[code as TCountryCode].name : code;
}
