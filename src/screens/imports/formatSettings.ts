import type { Option } from '../../components/forms/SelectField';

export const FORMAT_KEYS = ['dateOrder', 'decimalSeparator', 'delimiter', 'encoding'] as const;
export type FormatKey = (typeof FORMAT_KEYS)[number];

export const FORMAT_SETTINGS: Record<FormatKey, { label: string; options: Option<string>[] }> = {
  dateOrder: {
    label: 'Dates',
    options: [
      { value: 'dmy', label: 'Day first (31/12)' },
      { value: 'mdy', label: 'Month first (12/31)' },
      { value: 'ymd', label: 'Year first' },
    ],
  },
  decimalSeparator: {
    label: 'Numbers',
    options: [
      { value: '.', label: 'Decimal point (1,234.50)' },
      { value: ',', label: 'Decimal comma (1.234,50)' },
    ],
  },
  delimiter: {
    label: 'Column separator',
    options: [
      { value: ',', label: 'Comma' },
      { value: ';', label: 'Semicolon' },
      { value: '\t', label: 'Tab' },
      { value: '|', label: 'Vertical bar' },
    ],
  },
  encoding: {
    label: 'Characters',
    options: [
      { value: 'utf-8', label: 'Unicode (UTF-8)' },
      { value: 'utf-16', label: 'Unicode (UTF-16)' },
      { value: 'windows-1252', label: 'Western European (Windows)' },
      { value: 'macintosh', label: 'Western European (Mac)' },
      { value: 'windows-1250', label: 'Central European (Windows)' },
      { value: 'windows-1257', label: 'Baltic (Windows)' },
      { value: 'windows-1251', label: 'Cyrillic (Windows)' },
      { value: 'shift_jis', label: 'Japanese (Shift JIS)' },
    ],
  },
};
