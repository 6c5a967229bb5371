export const PAGE_SIZE = 30;

export const MAX_PRICE_UNITS = 1_000_000;

export const MIN_RADIUS_MI = 5;
export const MAX_RADIUS_MI = 500;
export const DEFAULT_RADIUS_MI = 50;

export const MAX_QUERY_LENGTH = 200;
export const MAX_TITLE_LENGTH = 200;
export const MAX_BRAND_LENGTH = 60;
export const MAX_BODY_LENGTH = 2000;

export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_SIDE_PX = 2048;
export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 64_000_000;
