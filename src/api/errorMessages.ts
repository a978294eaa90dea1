import { RequestError, UserFacingError, type FailureCode } from './errors';

const UNEXPECTED_MESSAGE = 'Something went wrong. Nothing was lost; please try again.';

const MESSAGES_BY_CODE: Record<FailureCode, string> = {
  already_exists: 'That already exists.',
  approval_required: 'This quote needs approval before it can be sent.',
  base_currency_locked: 'The base currency can’t change once amounts have been entered.',
  confirmation_required: 'This entry is longer than 12 hours and needs your confirmation.',
  cursor_expired: UNEXPECTED_MESSAGE,
  deal_account_locked:
    'A deal with a sent quote or a confirmed order can’t move to another account.',
  dependency_refused: 'This depends on an earlier change that wasn’t saved.',
  details_incomplete: 'Some required details are missing.',
  email_taken: 'This e-mail address already belongs to a workspace.',
  exchange_rate_required: 'There is no exchange rate for this date. Enter one by hand.',
  file_missing: 'The attached file is no longer on this device. Attach it again.',
  forbidden: 'Not allowed. Your role can’t do this.',
  idempotency_key_reused: UNEXPECTED_MESSAGE,
  insufficient_stock: 'There isn’t enough in stock.',
  internal_error: UNEXPECTED_MESSAGE,
  invalid_code: 'This code is wrong, used or expired.',
  invalid_credentials: 'The e-mail address or password is wrong.',
  invalid_input: 'Some of the details aren’t valid. Check them and try again.',
  invalid_status: 'This has changed in the meantime, so that’s no longer possible.',
  invoice_has_payments: 'An invoice with payments can’t be voided.',
  last_manager: 'A workspace needs at least one active manager.',
  no_response: 'The server didn’t answer. Nothing was lost.',
  not_found: 'This has been removed.',
  nothing_to_invoice: 'There is nothing to invoice.',
  offline: 'This needs a connection. Try again when you’re online.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  record_in_use: 'This is in use, so it can’t be deleted.',
  record_locked: 'This is on an invoice, so it’s locked.',
  revision_changed: 'This changed after you opened it. Review it again.',
  sign_up_closed: 'This server doesn’t take new workspaces. Ask for an invitation.',
  split_mismatch: 'The shares must add up to the amount.',
  too_large: 'That is too large to upload.',
  unauthenticated: 'Your session has ended. Sign in again.',
  unavailable: 'The server isn’t available right now. Nothing was lost.',
  vat_mismatch: 'The VAT of the lines differs too much from the VAT of the total.',
};

export function describeFailureCode(code: FailureCode): string {
  // A newer server can send a code that this version of the app does not know.
  return MESSAGES_BY_CODE[code] ?? UNEXPECTED_MESSAGE;
}

/** What to tell the user about `error`. */
export function describeError(error: unknown): string {
  if (error instanceof RequestError) {
    return describeFailureCode(error.failure.code);
  }
  return error instanceof UserFacingError ? error.message : UNEXPECTED_MESSAGE;
}
