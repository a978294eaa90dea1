import type { StringSchema } from 'yup';
import { isValidDateRange } from '../../../server/src/domain/projects.ts';
import { createChoiceRule } from '../../utils/validation';

/** For a date field beside one named `start`. */
export function createEndDateRule(): StringSchema<string | null> {
  return createChoiceRule().test('order', 'Choose a date on or after the start.', (end, context) =>
    isValidDateRange(context.parent.start, end),
  );
}
