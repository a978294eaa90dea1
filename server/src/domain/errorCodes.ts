/** The error catalog. Codes are part of the API and never change meaning. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  invalid_code: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  sign_up_closed: 403,
  not_found: 404,
  already_exists: 409,
  approval_required: 409,
  base_currency_locked: 409,
  confirmation_required: 409,
  cursor_expired: 409,
  deal_account_locked: 409,
  details_incomplete: 409,
  email_taken: 409,
  exchange_rate_required: 409,
  idempotency_key_reused: 409,
  insufficient_stock: 409,
  invalid_status: 409,
  invoice_has_payments: 409,
  last_manager: 409,
  nothing_to_invoice: 409,
  record_in_use: 409,
  record_locked: 409,
  revision_changed: 409,
  split_mismatch: 409,
  vat_mismatch: 409,
  too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export interface FieldError {
  /** Dot-separated path of the request field, such as `lines.0.qty`. */
  field: string;
  message: string;
}
