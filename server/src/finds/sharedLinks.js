import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { createFieldError } from '../http/apiError.js';
import { parseListingLink } from '../sites/parseListingLink.js';

/** `parseListingLink` that throws a 400 for text without a supported link. */
export function parseSharedLink(text) {
  const link = parseListingLink(text);
  if (!link) {
    const message =
      "That isn't a link to a listing on a site we know, such as Facebook Marketplace or Craigslist.";
    throw createFieldError('url', message, 'unsupported_link');
  }
  return link;
}

/**
 * Returns the id of the set that the link in `text` is known by, or null. Call before locking any
 * set: the link stays locked, so that two people who share it at once get one set.
 */
export async function findLinkedSetId(transaction, text) {
  const { linkKey, marketplace, externalIds } = parseSharedLink(text);
  await transaction.query(
    sql`SELECT pg_advisory_xact_lock(hashtext('link'), hashtext(${linkKey}))`,
  );
  const set = await queryFirstRow(
    transaction,
    sql`
      SELECT coalesce(merged_into, id) AS id, visibility FROM sets
      WHERE id IN (
        SELECT set_id FROM finds WHERE link_key = ${linkKey} AND NOT is_private
        UNION SELECT set_id FROM listings
        WHERE marketplace = ${marketplace} AND external_id = ANY(${externalIds}::text[])
      )
      ORDER BY visibility <> 'public', id LIMIT 1`,
  );
  if (set && set.visibility !== 'public') {
    throw createFieldError('url', 'A moderator removed that listing.', 'removed_link');
  }
  return set?.id ?? null;
}
