import { visitInTimeSlices } from '../visitInTimeSlices.js';
import { incrementCount } from './runSummary.js';
import { isLiveResult, validateSearchResult } from './validateListing.js';

/** `validateSearchResult`, which also rejects a shop's product that was never seen in stock. */
export function validateObservation({ adapter, titleReader, now }, { rawListing, stored }) {
  const validation = validateSearchResult(rawListing, titleReader);
  const { searchResult } = validation;
  const isOldStock =
    adapter.keepsEndedListings && !stored && searchResult && !isLiveResult(searchResult, now);
  return isOldStock ? { rejectionReason: 'out_of_stock' } : validation;
}

/** Validates each new or changed result and reads its title. Removes the new ones that it rejects. */
export async function readTitles(run, observations) {
  const { rejections, cleanings } = run.summary;
  const changedObservations = [...observations.values()].filter(({ rawListing }) => rawListing);
  await visitInTimeSlices(changedObservations, (observation) => {
    const validation = validateObservation(run, observation);
    Object.assign(observation, validation);
    validation.cleanedFields?.forEach((name) => incrementCount(cleanings, name));
    if (validation.rejectionReason) {
      incrementCount(rejections, validation.rejectionReason);
    }
    if (validation.rejectionReason && !observation.stored) {
      observations.delete(observation.externalId);
    }
  });
}
