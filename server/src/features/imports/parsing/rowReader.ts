import Big from 'big.js';
import type { RowErrorCode } from '../../../domain/imports.ts';
import { MAX_INTEGER_DIGITS, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../domain/limits.ts';
import { emailField } from '../../../http/fields.ts';
import { normalizeKeyword } from '../names.ts';
import { RowError } from '../rowError.ts';
import { isAmbiguousDate, parseDate, splitDateTime } from './dates.ts';
import { MAX_SCALAR_LENGTH, type FileFormat } from './fileFormat.ts';
import { isAmbiguousNumber, parseNumber } from './numbers.ts';
import { findCurrency } from './regions.ts';

export interface NumberRange {
  /** Further digits are rounded. Defaults to 2. */
  fractionDigits?: number;
  /** Defaults to 0. */
  min?: number;
  max?: number;
}

export const MAX_AMOUNT = 10 ** MAX_INTEGER_DIGITS - 1;
export const EXCHANGE_RATE_RANGE: NumberRange = { fractionDigits: 12, min: 1e-12 };

const NO_VALUE = /^(n\/a|null|[-–—]|\(no value\))?$/i;
// Exports put an apostrophe before text that a spreadsheet would run as a formula.
const FORMULA_ESCAPE = /^'(?=[-=+@])/;
const BOOLEAN_KEYWORDS = {
  yes: ['y', 'true', '1', 'x', 'ja', 'kyllä', 'oui'],
  no: ['n', 'false', '0', 'nein', 'nej', 'ei', 'non'],
};

/** Reads the cells of one row. A method returns null for an empty cell and throws a `RowError`. */
export class RowReader<Field extends string = string> {
  constructor(
    readonly format: FileFormat,
    private readonly cells: string[],
  ) {}

  getCell(field: Field): string {
    return this.cells[this.format.columnIndexes.get(field) ?? -1] ?? '';
  }

  refuseField(code: RowErrorCode, field: Field, expectation: string): never {
    throw new RowError(code, field, this.getCell(field), expectation);
  }

  refuseEmptyField(field: Field): never {
    return this.refuseField('required', field, 'a value');
  }

  readText(field: Field, maxLength = MAX_NAME_LENGTH): string | null {
    const text = this.getCell(field).replace(FORMULA_ESCAPE, '').replace(/\r\n?/g, '\n');
    if (text.length > maxLength) {
      this.refuseField('too_long', field, `at most ${maxLength} characters`);
    }
    if (text.includes('\0')) {
      this.refuseField('invalid_value', field, 'text without the NUL character');
    }
    return text.normalize('NFC') || null;
  }

  readRequiredText(field: Field): string {
    return this.readText(field) ?? this.refuseEmptyField(field);
  }

  readNote(field: Field): string {
    return this.readText(field, MAX_NOTE_LENGTH) ?? '';
  }

  /** The value of `field`, else the values of `partFields` joined with spaces. */
  readFullName(field: Field, partFields: Field[]): string | null {
    const name =
      this.readText(field) ?? partFields.flatMap(part => this.readText(part) ?? []).join(' ');
    if (name.length > MAX_NAME_LENGTH) {
      throw new RowError('too_long', field, name, `at most ${MAX_NAME_LENGTH} characters`);
    }
    return name || null;
  }

  /** The text of a date, number or keyword. Placeholders such as `N/A` count as empty. */
  readScalar(field: Field): string | null {
    return NO_VALUE.test(this.getCell(field)) ? null : this.readText(field, MAX_SCALAR_LENGTH);
  }

  /** The first address of the cell. */
  readEmail(field: Field): string | null {
    const [address = ''] = this.getCell(field).split(/:::|[,;]/, 1);
    if (NO_VALUE.test(address)) {
      return null;
    }
    return (
      emailField.safeParse(address).data ??
      this.refuseField('invalid_email', field, 'an e-mail address')
    );
  }

  /** A choice is recognised by its own name or one of its normalized keywords. */
  readChoice<Choice extends string>(
    field: Field,
    keywordsByChoice: Record<Choice, string[]>,
  ): Choice | null {
    const text = this.readScalar(field);
    if (text === null) {
      return null;
    }
    const keyword = normalizeKeyword(text);
    const choices = Object.keys(keywordsByChoice) as Choice[];
    return (
      choices.find(choice => choice === keyword || keywordsByChoice[choice].includes(keyword)) ??
      this.refuseField('invalid_value', field, `one of ${choices.join(', ')}`)
    );
  }

  readBoolean(field: Field): boolean | null {
    const choice = this.readChoice(field, BOOLEAN_KEYWORDS);
    return choice === null ? null : choice === 'yes';
  }

  readDecimal(
    field: Field,
    { fractionDigits = 2, min = 0, max = MAX_AMOUNT }: NumberRange = {},
  ): string | null {
    const text = this.readScalar(field);
    if (text === null) {
      return null;
    }
    if (!this.format.decimalSeparator && isAmbiguousNumber(text)) {
      this.refuseField('ambiguous_number', field, 'the option decimalSeparator');
    }
    const number = new Big(
      parseNumber(text, this.format.decimalSeparator) ??
        this.refuseField('invalid_number', field, 'a number'),
    );
    if (number.lt(min) || number.gt(max)) {
      this.refuseField('out_of_range', field, `a number from ${min} to ${max}`);
    }
    return number.round(fractionDigits, Big.roundHalfUp).toFixed();
  }

  readInteger(field: Field, range: NumberRange): number | null {
    const decimal = this.readDecimal(field, range);
    if (decimal?.includes('.')) {
      this.refuseField('invalid_value', field, 'an integer');
    }
    return decimal === null ? null : Number(decimal);
  }

  /** The cell's date, without its time of day. */
  readDate(field: Field): string | null {
    const text = this.readScalar(field);
    if (text === null) {
      return null;
    }
    const { dateText } = splitDateTime(text);
    if (!this.format.dateOrder && isAmbiguousDate(dateText)) {
      this.refuseField('ambiguous_date', field, 'the option dateOrder');
    }
    return (
      parseDate(dateText, this.format.dateOrder ?? 'dmy') ??
      this.refuseField('invalid_date', field, 'a date')
    );
  }

  /** The currency in `field`, else the one that a cell or column name of `amountFields` states. */
  readCurrency(field: Field, amountFields: Field[] = []): string | null {
    const { baseCurrency, columnNames, columnIndexes } = this.format;
    const text = this.readScalar(field);
    if (text !== null) {
      return (
        findCurrency(text, baseCurrency) ??
        this.refuseField('invalid_currency', field, 'an ISO 4217 code')
      );
    }
    const amountTexts = amountFields.flatMap(amountField => [
      this.getCell(amountField),
      columnNames[columnIndexes.get(amountField) ?? -1] ?? '',
    ]);
    return (
      amountTexts.map(amountText => findCurrency(amountText, baseCurrency)).find(Boolean) ?? null
    );
  }
}
