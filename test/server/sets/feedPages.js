import assert from 'node:assert/strict';

/** Follows `nextPage` to the end, and returns the first page with the items of all pages. */
export async function fetchWholeFeed(client, query) {
  const pages = [];
  do {
    const page = pages.at(-1)?.nextPage ?? query.page ?? '';
    const { status, body } = await client.get('/sets', { ...query, page });
    assert.equal(status, 200, JSON.stringify(body));
    pages.push(body);
  } while (pages.at(-1).nextPage !== null);
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}
