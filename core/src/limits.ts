/** ৳99,99,99,999.00, the largest single amount. */
export const MAX_AMOUNT_PAISA = 999_999_999_00;
export const MAX_QUANTITY = 999_999_999;
export const MAX_NAME_LENGTH = 60;
export const MAX_PHONE_LENGTH = 32;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_NOTE_LENGTH = 500;
export const MAX_INVOICE_PREFIX_LENGTH = 16;
export const MAX_INVOICE_NO = 999_999_999;
export const MAX_INVOICE_LINES = 200;

export const MAX_PUSH_OPS = 1000;
export const MAX_PUSH_BYTES = 2 * 1024 * 1024;
export const DEFAULT_PULL_ROWS = 1000;
export const MAX_PULL_ROWS = 5000;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;

export const CODE_LIFE_SECONDS = 5 * 60;
export const MAX_CODE_TRIES = 5;
