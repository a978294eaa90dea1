export const MAX_HOURS_PER_DAY = 24;
export const MAX_INVOICE_NUMBER = 999_999_999;
export const MAX_INVOICE_PREFIX_LENGTH = 20;

// Every document embeds the logo.
export const MAX_LOGO_MEGABYTES = 2;
export const MAX_LOGO_BYTES = MAX_LOGO_MEGABYTES * 1024 * 1024;
export const LOGO_CONTENT_TYPES = ['image/png', 'image/jpeg'];
