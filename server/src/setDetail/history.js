import { PAGE_QUERY_LIMIT, buildPage } from '../http/pagination.js';
import { buildEntryEvent, findGalleryEntryId } from '../finds/entryEvents.js';
import { getEntryPermissions } from '../finds/entryPermissions.js';
import { listEntries } from '../finds/entryQueries.js';
import { deriveState } from '../sets/deriveState.js';
import { getEntryTime, isEntryPublic, sortEntries } from '../sets/entryRules.js';
import { isOpenToAll } from '../sets/setQueries.js';
import { sortByKeys } from '../sortByKeys.js';
import { readAuthors, readListingAndCommentEvents } from './historyQueries.js';

const NO_ENTRY = { entryType: null, canEdit: false, canDelete: false, canReject: false };

/** Returns a Map from each entry's id to a sort time that follows the order of their dates. */
function assignSortTimes(entries) {
  const sortTimes = new Map();
  let later = null;
  for (const entry of sortEntries(entries).reverse()) {
    let timeMs = getEntryTime(entry).getTime();
    if (later && timeMs >= later.timeMs) {
      // Equal times are ordered by id.
      timeMs = Number(entry.id) < Number(later.id) ? later.timeMs : later.timeMs - 1;
    }
    sortTimes.set(entry.id, new Date(timeMs));
    later = { id: entry.id, timeMs };
  }
  return sortTimes;
}

/** An author also sees their private and rejected entries, and those on a set that is not public. */
function isEntryShown(entry, { viewerId, isOpen }) {
  const isOwn = Boolean(viewerId) && entry.userId === viewerId;
  return isOwn ? !entry.isHidden && !entry.isDormant : isOpen && isEntryPublic(entry);
}

async function readEntryEvents(database, records, { viewerId, isOpen }) {
  const entries = listEntries(records).filter((entry) => isEntryShown(entry, { viewerId, isOpen }));
  const authors = await readAuthors(database, {
    userIds: entries.map((entry) => entry.userId),
    viewerId,
  });
  const sortTimes = assignSortTimes(entries);
  const galleryEntryId = findGalleryEntryId(records);
  return entries
    .filter(({ userId }) => userId === null || authors.has(userId))
    .map((entry) => ({
      ...buildEntryEvent(entry, { galleryEntryId }),
      ...getEntryPermissions(records, entry, viewerId),
      user: authors.get(entry.userId) ?? null,
      sortAt: sortTimes.get(entry.id),
    }));
}

function isAfterCursor({ sortAt, id }, cursor) {
  return (sortAt - cursor.time || id - cursor.id) < 0;
}

/** Returns one page of the history of the set of `records`, newest first. */
export async function readHistoryPage(database, records, { viewerId, cursor }) {
  const { setId, memberIds } = records;
  const isOpen = isOpenToAll(deriveState(records));
  const entryEvents = await readEntryEvents(database, records, { viewerId, isOpen });
  const otherEvents = isOpen
    ? await readListingAndCommentEvents(database, { memberIds, viewerId, cursor })
    : [];
  const events = sortByKeys(
    [
      ...entryEvents.filter((event) => !cursor || isAfterCursor(event, cursor)),
      ...otherEvents.map((event) => ({ ...event, ...NO_ENTRY })),
    ],
    ({ sortAt, id }) => [-sortAt, -id],
  );
  const { items, nextPage } = buildPage(events.slice(0, PAGE_QUERY_LIMIT), 'sortAt');
  return { items: items.map(({ sortAt, ...event }) => ({ ...event, setId })), nextPage };
}
