export const MIN_FIELD_WIDTH = 160;
export const MAX_COLUMN_WIDTH = 560;
export const BOTTOM_BAR_HEIGHT = 58;
/** How far the center button rises above the bottom bar. */
export const BOTTOM_BAR_OVERHANG = 18;
export const BOTTOM_BAR_MARGIN = 8;

export const MAX_FONT_SCALE = 2;
/** The limit for single-line bars, whose text would otherwise be truncated. */
export const MAX_BAR_FONT_SCALE = 1.2;
