import { DAY_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { hasEnded } from '@scanline-scout/common/lifecycle.js';
import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { groupByKey } from '../groupByKey.js';
import { sortByKeys } from '../sortByKeys.js';
import { visitInTimeSlices } from '../visitInTimeSlices.js';
import { isLiveResult } from './validateListing.js';

// A new listing continues the set of an ended or absent one at the same place when two of three
// signs agree: the title, the first photo, and the marketplace's own word that it is a relist.

const RELIST_WINDOW_MS = 60 * DAY_MS;
// A search can return a listing for this long after it has ended.
const SEARCH_LAG_MS = 15 * MINUTE_MS;
// Bounds the work for a dealer who gives every item one title and one photo.
const MAX_MATCHES_PER_KEY = 20;

/** Lists the latest listing of each set that shares a title or an origin time with `searchResults`. */
function listCandidates({ connection, marketplace, now }, searchResults) {
  const titles = [...new Set(searchResults.map((result) => result.title))];
  const originTimes = searchResults.flatMap((result) => result.originListedAt ?? []);
  return queryRows(
    connection,
    sql`
      SELECT id, set_id AS "setId", external_id AS "externalId", title, photos[:1] AS photos,
        thumbnail_url AS "thumbnailUrl", lat, lng, locality, postal_code AS "postalCode", country,
        coalesce(origin_listed_at, listed_at) AS "originListedAt",
        auction_ends_at AS "auctionEndsAt", ended_at AS "endedAt"
      FROM listings
      WHERE marketplace = ${marketplace}
        AND (status = 'active' OR ended_at >= ${new Date(now - RELIST_WINDOW_MS)})
        AND (
          lower(title) IN (SELECT lower(json_array_elements_text(${JSON.stringify(titles)})))
          OR coalesce(origin_listed_at, listed_at) = ANY(${originTimes}::timestamptz[])
        )
        AND NOT EXISTS (
          SELECT FROM listings AS other WHERE other.set_id = listings.set_id
            AND (other.status = 'active', other.id) > (listings.status = 'active', listings.id)
        )
      ORDER BY id DESC`,
  );
}

/** Returns a `{key, isStated, sharesPhoto}` per pair of signs. `isStated` marks the marketplace's word. */
function listMatchKeys({ title, photos, thumbnailUrl, originListedAt }, { hasOrigin, isRepost }) {
  const titleSign = title.toLowerCase();
  // A detail can replace the first photo with another size of it, which leaves the thumbnail.
  const photoSigns = [photos?.[0], thumbnailUrl].filter(Boolean);
  const statedPairs = [
    ...(hasOrigin
      ? [titleSign, ...photoSigns].map((sign) => [originListedAt.getTime(), sign])
      : []),
    ...(isRepost ? [['repost', titleSign]] : []),
  ];
  return [...statedPairs, ...photoSigns.map((sign) => [titleSign, sign])].map((pair) => ({
    key: pair.join('\n'),
    isStated: statedPairs.includes(pair),
    sharesPhoto: photoSigns.includes(pair[1]),
  }));
}

/** True when this run's search or lookup, or else its stored state, says that `candidate` is over. */
function isKnownEnded(candidate, observation, now) {
  if (observation?.searchResult) {
    return !isLiveResult(observation.searchResult, now);
  }
  if (observation?.detail?.state) {
    return observation.detail.state !== 'live';
  }
  const isAuctionOver = hasEnded({ auctionEndsAt: candidate.auctionEndsAt }, now);
  return isAuctionOver || (candidate.endedAt !== null && observation?.presence !== 'seen');
}

function isOnlyOmitted(absence) {
  return absence !== undefined && !absence.isMissed && absence.stored.missCount === 0;
}

/** True when an absent listing that no sweep has missed was seen after `searchResult` was listed. */
function wasLiveAtOnce(absence, { listedAt }) {
  return (
    isOnlyOmitted(absence) && listedAt !== null && absence.lastSeenAt - listedAt > SEARCH_LAG_MS
  );
}

/**
 * Returns `{observation, matches}` for each new listing that may be a relist. A match is
 * `{candidate, absence, isStated, sharesPhoto}`. It has an `absence` while the candidate is live.
 */
export async function findRelists(run, observations, absences) {
  const newObservations = [...observations.values()].filter(({ stored }) => !stored);
  if (newObservations.length === 0) {
    return [];
  }
  const absencesById = new Map(absences.map((absence) => [absence.externalId, absence]));
  const candidates = await listCandidates(
    run,
    newObservations.map(({ searchResult }) => searchResult),
  );
  const entries = candidates.flatMap((candidate) => {
    const absence = absencesById.get(candidate.externalId);
    const isOver = isKnownEnded(candidate, observations.get(candidate.externalId), run.now);
    const keys =
      absence || isOver ? listMatchKeys(candidate, { hasOrigin: true, isRepost: true }) : [];
    return keys.map(({ key }) => ({ key, candidate, absence }));
  });
  const entriesByKey = groupByKey(entries, (entry) => entry.key);

  const relists = [];
  await visitInTimeSlices(newObservations, (observation) => {
    const { searchResult } = observation;
    const { originListedAt, listedAt, isRepost } = searchResult;
    const hasOrigin = originListedAt !== null && originListedAt < (listedAt ?? run.now);
    const matches = listMatchKeys(searchResult, { hasOrigin, isRepost })
      .flatMap(({ key, ...signs }) =>
        (entriesByKey.get(key) ?? [])
          .slice(0, MAX_MATCHES_PER_KEY)
          .map((entry) => ({ ...entry, ...signs })),
      )
      .filter(({ absence }) => !wasLiveAtOnce(absence, searchResult));
    if (matches.length > 0) {
      relists.push({ observation, matches });
    }
  });
  return relists;
}

/** Lists the listings whose lookup decides a relist: by its place, or by its predecessor's state. */
export function listRelistLookups(relists) {
  return relists.flatMap(({ observation, matches }) => {
    const isCertain = matches.some((match) => match.isStated && match.sharesPhoto);
    const undecidedMatches = isCertain ? [] : matches;
    return [
      ...(observation.searchResult.location ? [] : [observation]),
      ...undecidedMatches.flatMap((match) => match.absence ?? []),
    ];
  });
}

function isSamePlace(first, second) {
  const isSame = (name) => first[name] === second[name];
  const sharesPostalCode = first.postalCode !== null && isSame('postalCode');
  return isSame('country') && (sharesPostalCode || ['lat', 'lng', 'locality'].every(isSame));
}

function isReplaced({ candidate, absence, isStated }, observation, now) {
  const isPresumedEnded =
    absence &&
    !observation?.detail?.state &&
    (isStated || observation?.presence === 'missed' || absence.stored.missCount > 0);
  return isPresumedEnded || isKnownEnded(candidate, observation, now);
}

/** Sets the `predecessor` of each of `relists` that continues a set. A set is continued once. */
export async function linkRelists({ geocodeLocations, summary, now }, relists, observations) {
  const places = await geocodeLocations(
    relists.map(
      ({ observation }) => observation.detail?.location ?? observation.searchResult.location,
    ),
  );
  const pairings = relists.flatMap(({ observation, matches }, index) =>
    matches
      .filter(({ candidate }) => isSamePlace(candidate, places[index]))
      .filter((match) => isReplaced(match, observations.get(match.candidate.externalId), now))
      .map((match) => ({ observation, ...match })),
  );
  // A dealer's bulk upload gives many sets one title and origin time, so the surest pairs go first.
  const surestFirst = sortByKeys(pairings, ({ sharesPhoto, absence }) => [
    !sharesPhoto,
    isOnlyOmitted(absence),
  ]);
  const continuedSetIds = new Set();
  for (const { observation, candidate } of surestFirst) {
    if (!observation.predecessor && !continuedSetIds.has(candidate.setId)) {
      observation.predecessor = candidate;
      continuedSetIds.add(candidate.setId);
    }
  }
  summary.relistCount = continuedSetIds.size;
}
