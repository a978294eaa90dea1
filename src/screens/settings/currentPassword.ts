import { string } from 'yup';
import { RequestError, UserFacingError } from '../../api/errors';

export const currentPasswordRule = string().required('Enter your current password.');

/** Rethrows `error`, in the user's words when the server refused `currentPassword`. */
export function rethrowPasswordError(error: unknown): never {
  const fieldErrors = error instanceof RequestError ? error.failure.fieldErrors : [];
  const isIncorrect = fieldErrors.some(({ field }) => field === 'currentPassword');
  throw isIncorrect ? new UserFacingError('That isn’t your current password.') : error;
}
