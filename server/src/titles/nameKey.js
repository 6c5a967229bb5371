export { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
