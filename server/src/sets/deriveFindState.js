import { getFindLifetimeMs } from '@scanline-scout/common/lifecycle.js';
import { sortByKeys } from '../sortByKeys.js';
import { getEntryTime, sortEntries } from './entryRules.js';

/** A deleted account cannot record its sale, so its purchase lasts only until anyone's next sale. */
export function listCurrentPurchases({ purchases, sales }) {
  const endsPurchase = (sale, { id, saleId, userId }) =>
    sale.id === saleId || (userId === null && Number(sale.id) > Number(id));
  return purchases.filter((purchase) => !sales.some((sale) => endsPurchase(sale, purchase)));
}

function deriveSpottedState(find, { finds, sightings }) {
  const laterSightings = sortEntries(sightings).filter(
    ({ date, loggedAt }) => date >= find.date && loggedAt >= find.loggedAt,
  );
  const lastSeen = laterSightings.findLast(({ sighting }) => sighting !== 'gone') ?? find;
  const lastSeenAt = getEntryTime(lastSeen);

  // A bare duplicate takes nothing away from an older find that says more.
  const findLatestWith = (name) => finds.findLast((other) => other[name] !== null) ?? find;
  const { venue } = findLatestWith('venue');
  const { priceCents, currency } = findLatestWith('priceCents');
  const { url, urlSiteName } = findLatestWith('url');
  const expiresAt = new Date(lastSeenAt.getTime() + getFindLifetimeMs(venue));

  const reports = laterSightings.filter(({ sighting }) => sighting !== null);
  const lastSighting = reports.at(-1)?.sighting ?? null;
  const fields = { venue, priceCents, currency, url, urlSiteName, lastSighting, lastSeenAt };
  const lapsesAt = venue ? expiresAt : null;
  if (lastSighting !== 'gone') {
    return { ...fields, status: 'spotted', lapsesAt, availableUntil: expiresAt };
  }
  // Neither a second "gone" nor one after the lapse extends the stay in the Feed.
  const firstGone = reports[reports.findLastIndex(({ sighting }) => sighting !== 'gone') + 1];
  const endedAt = new Date(Math.min(firstGone.loggedAt, lapsesAt ?? Infinity));
  return { ...fields, status: 'ended', endedAt };
}

/** Returns the status fields that collectors' `entries` give their set. `entries.finds` is not empty. */
export function deriveFindState(entries) {
  if (listCurrentPurchases(entries).length > 0) {
    return { status: 'owned' };
  }
  const finds = sortEntries(entries.finds).filter(
    (find) => find.kind === 'spotted' && !find.isDeleted,
  );
  const spottedFind = finds.at(-1);
  const sale = sortByKeys(entries.sales, ({ loggedAt }) => [loggedAt]).at(-1);
  if (sale && !(spottedFind?.loggedAt > sale.loggedAt)) {
    return { status: 'sold', endedAt: sale.loggedAt };
  }
  if (spottedFind) {
    return deriveSpottedState(spottedFind, { finds, sightings: entries.sightings });
  }
  // A bought set that left its collection without a sale is not there for others to fetch.
  return { status: 'ended', endedAt: entries.finds.at(-1).firstSeenAt };
}
