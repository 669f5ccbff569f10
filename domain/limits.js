/** Input limits that the app and the server both enforce. */

const MEGABYTE = 1024 * 1024;

export const MAX_JSON_BYTES = MEGABYTE;
export const MAX_INVOICE_JSON_BYTES = 10 * MEGABYTE;

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 10_000;
export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 120;
export const MAX_UNIT_LENGTH = 30;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

export const MAX_UPLOAD_BYTES = 25 * MEGABYTE;
export const MAX_PHOTO_BYTES = 10 * MEGABYTE;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const MAX_PHOTOS_PER_RECORD = 10;
export const MAX_PDFS_PER_RECORD = 10;

export const MAX_ASSIGNEES = 100;
export const MAX_CHECKLIST_ITEMS = 100;
export const MAX_BATCH_SIZE = 200;
export const MAX_ASSETS_PER_SCHEDULE = 1000;
export const MAX_ORDERS_PER_SCHEDULE_RUN = 3000;
export const MAX_ASSETS_PER_CLASS_SCHEDULE = 20_000;
export const MAX_ORDERS_PER_CLASS_SCHEDULE_RUN = 40_000;
export const MAX_MATERIALS_PER_ENTRY = 100;
export const MAX_ORDERS_PER_INVOICE = 500;
export const MAX_INVOICE_NUMBER = 999_999_999;
export const MAX_SPAN_HOURS = 16;

export const MAX_DECIMAL_PLACES = 4;
export const MAX_DECIMAL_VALUE = 10_000_000;
export const MAX_AMOUNT = 1_000_000_000_000;

export const MAX_IMPORT_BYTES = 25 * MEGABYTE;
export const MAX_IMPORT_ROWS = 100_000;

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
