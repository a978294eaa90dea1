const MEGABYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = MEGABYTE;
export const MAX_FILE_BYTES = 25 * MEGABYTE;
export const MAX_IMPORT_BYTES = 20 * MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 100_000;
export const MAX_LINE_COUNT = 1000;
export const MAX_PAGE_SIZE = 200;
export const MAX_BULK_PAGE_SIZE = 5000;
export const MAX_DETAIL_BATCH_SIZE = 50;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 20_000;
export const MAX_INTEGER_DIGITS = 12;
export const MAX_PAYMENT_TERM_DAYS = 365;
export const MIN_PASSWORD_LENGTH = 10;
