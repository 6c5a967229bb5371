import { matchQuery, replaceEqualDeep } from '@tanstack/react-query';

const CARD_PHOTO_COUNT = 2;

/**
 * The key prefixes of the queries whose data is a page, or pages, of sets. `ownFields` describe the
 * viewer's record in that list, so they are neither overwritten nor copied to other queries.
 */
const SET_LISTS = [
  { queryKey: ['sets'], isPublic: true },
  { queryKey: ['me', 'favorites'], isPublic: true },
  { queryKey: ['me', 'finds'], ownFields: ['title', 'photos', 'thumbnailUrl'] },
  {
    queryKey: ['me', 'collection'],
    ownFields: ['title', 'photos', 'thumbnailUrl', 'isPrivate', 'notes'],
  },
];

const SET_DETAILS = { queryKey: ['set'], predicate: ({ queryKey }) => queryKey[2] === 'detail' };

/** The key omits the origin, so that a write's reply can be stored and a moved phone can read it. */
export function getSetKey(setId) {
  return ['set', setId, 'detail'];
}

function omitFields(set, fields = []) {
  return Object.fromEntries(Object.entries(set).filter(([field]) => !fields.includes(field)));
}

function isDetail(set) {
  return 'events' in set;
}

function selectPhotos(copy, set) {
  if (!isDetail(copy)) {
    return set.photos.slice(0, CARD_PHOTO_COUNT);
  }
  const isCardOfSamePhotos =
    !isDetail(set) && String(set.photos) === String(copy.photos.slice(0, CARD_PHOTO_COUNT));
  return isCardOfSamePhotos ? copy.photos : set.photos;
}

/**
 * Returns `copy` with the values of `set`, unless `set` is an older version. It adds no field, so a
 * detail's private fields never reach a public list.
 */
export function mergeSet(copy, set) {
  if (set.version < copy.version) {
    return copy;
  }
  const merged = Object.fromEntries(
    Object.entries(copy).map(([field, value]) => [field, field in set ? set[field] : value]),
  );
  if (set.photos) {
    merged.photos = selectPhotos(copy, set);
  }
  if (copy.lat === set.lat && copy.lng === set.lng) {
    // Each query measures from its own origin.
    merged.distanceMi = copy.distanceMi;
  }
  if (merged.model && merged.model.id !== merged.modelId) {
    merged.model = undefined;
  }
  return merged;
}

/** Unlike `setQueryData`, this leaves the query as stale as it was: the rest of it is no newer. */
function patchQuery(query, updateData) {
  const { data } = query.state;
  const nextData = data && replaceEqualDeep(data, updateData(data));
  if (nextData !== data) {
    query.setState({ data: nextData });
  }
}

function listItems(data) {
  return (data.pages ?? [data]).flatMap((page) => page.items ?? []);
}

function patchLists(queryClient, updateItems) {
  for (const list of SET_LISTS) {
    const updatePage = (page) =>
      page.items ? { ...page, items: updateItems(page.items, list) } : page;
    for (const query of queryClient.getQueryCache().findAll({ queryKey: list.queryKey })) {
      patchQuery(query, (data) =>
        data.pages ? { ...data, pages: data.pages.map(updatePage) } : updatePage(data),
      );
    }
  }
}

function mergeListItem(item, set, { isPublic, ownFields }) {
  const merged = mergeSet(item, omitFields(set, ownFields));
  // A removed favorite arrives as a stub with no `visibility`, which only its own list can restore.
  if (!isPublic || merged === item || !merged.visibility) {
    return merged;
  }
  return merged.visibility === 'public'
    ? omitFields(merged, ['isRemoved'])
    : { ...item, isRemoved: true };
}

/** Updates every cached copy of `sets` in place. No list gains, loses or moves an item. */
export function updateCachedSets(queryClient, sets) {
  const setsById = new Map(sets.map((set) => [set.id, set]));
  patchLists(queryClient, (items, list) =>
    items.map((item) =>
      setsById.has(item.id) ? mergeListItem(item, setsById.get(item.id), list) : item,
    ),
  );
  for (const query of queryClient.getQueryCache().findAll(SET_DETAILS)) {
    patchQuery(query, (detail) =>
      setsById.has(detail.id) ? mergeSet(detail, setsById.get(detail.id)) : detail,
    );
  }
}

/** Puts `set`, the reply to a write, into every cached list and detail that shows it. */
export function cacheSet(queryClient, set) {
  if (isDetail(set)) {
    const queryKey = getSetKey(set.id);
    // A fetch in flight may predate the write.
    queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (detail) => ({
      ...set,
      ...(detail && mergeSet(detail, set)),
    }));
  }
  updateCachedSets(queryClient, [set]);
}

/** Copies the sets that `query` has just fetched to the other queries that show them. */
export function shareFetchedSets(queryClient, query) {
  const { data } = query.state;
  const list = SET_LISTS.find(({ queryKey }) => matchQuery({ queryKey }, query));
  if (list) {
    const sets = listItems(data)
      .filter((item) => !item.isRemoved)
      .map((item) => {
        // A slow list reply can predate a write whose own reply is already cached.
        const detail = queryClient.getQueryData(getSetKey(item.id));
        return detail?.version > item.version ? detail : omitFields(item, list.ownFields);
      });
    updateCachedSets(queryClient, sets);
  } else if (matchQuery(SET_DETAILS, query)) {
    updateCachedSets(queryClient, [data]);
  }
}

/** Flags the cards of `setIds`, which are no longer public. They keep their place in each list. */
export function markSetsRemoved(queryClient, setIds) {
  patchLists(queryClient, (items, { isPublic }) =>
    items.map((item) =>
      isPublic && setIds.includes(item.id) ? { ...item, isRemoved: true } : item,
    ),
  );
}

/** Drops a set that the viewer has deleted from every cached list, and forgets its detail. */
export function removeCachedSet(queryClient, setId) {
  patchLists(queryClient, (items) => items.filter((item) => item.id !== setId));
  queryClient.removeQueries({ queryKey: ['set', setId] });
}
