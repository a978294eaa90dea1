import { parseDecimal } from './numbers';

/** Minutes of a typed duration (`1:30`, `1,5`, `1.5h`, `90m`, `1h 30m`), or null. */
export function parseDuration(text: string): number | null {
  const compactText = text.replace(/\s/g, '').toLowerCase();
  const hoursAndMinutes =
    compactText.match(/^(\d*):([0-5]\d)$/) ??
    compactText.match(/^(?:(\d+)h)?(\d+)m(?:in)?$/) ??
    compactText.match(/^(\d+)h([0-5]\d)$/);
  if (hoursAndMinutes) {
    return Number(hoursAndMinutes[1] ?? 0) * 60 + Number(hoursAndMinutes[2]);
  }
  const hours = parseDecimal(compactText.replace(/h$/, ''));
  return hours === null || hours.startsWith('-') ? null : Math.round(Number(hours) * 60);
}
