-- An eBay listing is keyed as v1|LISTING|0, not by the variation that a search happened to return.
-- Of several rows for one listing, the oldest live one takes that key. The others keep their ids
-- and their sets, and end.
CREATE TEMPORARY TABLE ebay_rows ON COMMIT DROP AS
SELECT id, split_part(external_id, '|', 2) AS item_number,
  split_part(external_id, '|', 3) AS variation_id,
  row_number() OVER (
    PARTITION BY split_part(external_id, '|', 2)
    ORDER BY external_id NOT LIKE '%|0', status <> 'active', id
  ) = 1 AS takes_key
FROM listings WHERE marketplace = 'ebay' AND external_id ~ '^v1\|\d+\|\d+$';

UPDATE listings SET external_id = 'v1|' || item_number || '|0',
  variation_id = ebay_rows.variation_id, miss_count = 0
FROM ebay_rows WHERE listings.id = ebay_rows.id AND takes_key AND ebay_rows.variation_id <> '0';

UPDATE listings SET status = 'ended', needs_lookup = false, ended_at = checked_at,
  last_seen_at = checked_at
FROM ebay_rows, LATERAL (
  SELECT coalesce(max(last_success_at), now()) FROM marketplaces WHERE name = 'ebay'
) AS latest_run(checked_at)
WHERE listings.id = ebay_rows.id AND NOT takes_key AND status = 'active';
