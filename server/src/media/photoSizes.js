import { MAX_PHOTO_SIDE_PX } from '@scanline-scout/common/limits.js';

/** The sharp resize options of each stored size. Cards and pins are sized for 3× screens. */
export const PHOTO_SIZES = {
  full: { width: MAX_PHOTO_SIDE_PX, height: MAX_PHOTO_SIDE_PX, fit: 'inside' },
  card: { width: 720, height: 720, fit: 'inside' },
  pin: { width: 168, height: 168, fit: 'cover' },
};

export const PHOTO_SIZE_NAMES = Object.keys(PHOTO_SIZES);
