import { formatMoney } from '@scanline-scout/common/money.js';
import { formatCalendarDate } from '../../utils/dates.js';

/** Formats a collection item as "Paid $40 · Mar 13, 2027". An imported one may have neither part. */
export function formatPurchase({ pricePaidCents, pricePaidCurrency, acquiredOn }) {
  const date = acquiredOn && formatCalendarDate(acquiredOn);
  if (pricePaidCents === null) {
    return date && `Acquired ${date}`;
  }
  const price =
    pricePaidCents === 0 ? 'Free' : `Paid ${formatMoney(pricePaidCents, pricePaidCurrency)}`;
  return date ? `${price} · ${date}` : price;
}
