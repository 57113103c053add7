export const MAX_CSV_BYTES = 50_000_000;
export const MAX_CSV_ROWS = 500_000;
/** Every product is saved by itself and shown in lists, so far fewer are allowed. */
export const MAX_PRODUCT_ROWS = 20_000;
export const MAX_ROW_LENGTH = 65_536;
