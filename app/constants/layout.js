export const MAX_COLUMN_WIDTH = 560;
export const BOTTOM_BAR_HEIGHT = 58;
/** How far the center button rises above the bottom bar. */
export const BOTTOM_BAR_OVERHANG = 18;
export const BOTTOM_BAR_MARGIN = 8;
