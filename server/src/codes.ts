import { randomInt } from 'node:crypto';
import { ApiError } from './errors.ts';
import { hashToken } from './secrets.ts';

// Crockford's base 32, which omits the letters that read like digits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;

export interface StoredCode {
  codeHash: string;
  expiresAt: Date;
}

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** A secret of 60 random bits that a person can type, such as `7K2M-Q9XD-41HT`. */
export function generateCode(): string {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/** Ignores case and separators, and reads O as 0, and I and L as 1. */
export function hashCode(code: string): string {
  return hashToken(
    code.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'),
  );
}

export class InvalidCodeError extends ApiError {
  constructor() {
    const message = 'The code is unknown, used or expired.';
    super('invalid_code', message, [{ field: 'code', message }]);
  }
}
