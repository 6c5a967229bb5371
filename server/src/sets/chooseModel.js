import { sortByKeys } from '../sortByKeys.js';

/** Excludes the links that a logger had made when a hide removed their find from `origins`. */
export function listUnhiddenLinks({ modelLinks, finds }, origins) {
  const hiddenFinds = finds.filter((find) => find.isContentHidden && !origins.includes(find));
  const isLinkOfFind = (link, find) =>
    link.userId === find.userId && link.linkedAt <= find.hiddenAt;
  return modelLinks.filter((link) => !hiddenFinds.some((find) => isLinkOfFind(link, find)));
}

/** Returns those of `links` that were made on `setId`, or on a set after `setId` had joined it. */
function listLinksCovering(setId, { links, merges }, joinedAt = 0) {
  const merge = merges.find((other) => other.setId === setId);
  const laterLinks = merge
    ? listLinksCovering(merge.intoSetId, { links, merges }, merge.mergedAt)
    : [];
  return [
    ...links.filter((link) => link.setId === setId && link.linkedAt >= joinedAt),
    ...laterLinks,
  ];
}

/** A person's link beats the titles: the latest that covers the leading record, else the latest. */
export function chooseModel(records, origins) {
  const links = listUnhiddenLinks(records, origins).filter(
    (link) => link.model || link.modelId === null,
  );
  const link =
    listLinksCovering(origins[0].setId, { links, merges: records.merges }).at(-1) ??
    sortByKeys(links, ({ linkedAt }) => [linkedAt]).at(-1);
  return (link ?? origins.find((origin) => origin.model))?.model ?? null;
}
