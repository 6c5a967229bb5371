/** Formats `count` with its regular `noun`: "1 bid", "1,200 bids". */
export function formatCount(count, noun) {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
