/** Reduces the data of an infinite query to its first page. */
export function keepFirstPage({ pages, pageParams }) {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}
