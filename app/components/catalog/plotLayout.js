function getRange(values) {
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** A range of one value is drawn in the middle. */
function getFraction(value, { min, max }) {
  return max === min ? 0.5 : (value - min) / (max - min);
}

/** Lists the currencies of `prices`, the one with the most prices first. */
export function listCurrencies(prices) {
  const countPrices = (currency) => prices.filter((price) => price.currency === currency).length;
  return [...new Set(prices.map((price) => price.currency))].sort(
    (first, second) => countPrices(second) - countPrices(first),
  );
}

/** Lays out the `prices` in `currency`. A dot's `x` and `y` run from 0 to 1, from the bottom left. */
export function buildPricePlot(prices, currency) {
  const shownPrices = prices.filter((price) => price.currency === currency);
  const timeRange = getRange(shownPrices.map((price) => Date.parse(price.at)));
  const priceRange = getRange(shownPrices.map((price) => price.priceCents));
  const dots = shownPrices.map((price) => ({
    ...price,
    x: getFraction(Date.parse(price.at), timeRange),
    y: getFraction(price.priceCents, priceRange),
  }));
  return { dots, timeRange, priceRange };
}
