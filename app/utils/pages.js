/** Reduces the data of an infinite query to its first `pageCount` pages. */
export function keepFirstPages({ pages, pageParams }, pageCount = 1) {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}
