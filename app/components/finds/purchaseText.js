import { formatMoney } from '@scanline-scout/common/money.js';
import { formatCalendarDate } from '../../utils/dates.js';

/** Formats a collection item as "Paid $40 · Mar 13, 2027". */
export function formatPurchase({ pricePaidCents, pricePaidCurrency, acquiredOn }) {
  const date = formatCalendarDate(acquiredOn);
  if (pricePaidCents === null) {
    return `Acquired ${date}`;
  }
  return pricePaidCents === 0
    ? `Free · ${date}`
    : `Paid ${formatMoney(pricePaidCents, pricePaidCurrency)} · ${date}`;
}
