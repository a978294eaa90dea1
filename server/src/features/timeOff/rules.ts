import type { Period } from '../../domain/workingDays.ts';
import { InvalidFieldError } from '../../errors.ts';

export function requireOrderedDates({ start, end }: Period): void {
  if (end < start) {
    throw new InvalidFieldError('end', `Expected a date on or after start (${start}).`);
  }
}
