/** The counts of one run, as stored in `ingestion_runs.summary`. */
export function createRunSummary({ fetchedCount, isComplete }) {
  return {
    isComplete,
    fetchedCount,
    newCount: 0,
    changedCount: 0,
    endedCount: 0,
    revivedCount: 0,
    // The listings that were live before the run, and those of them with a first miss in it.
    liveCount: 0,
    vanishedCount: 0,
    lookupCount: 0,
    failedLookupCount: 0,
    // Counts by rejection reason, and by the name of the cleaned field.
    rejections: {},
    cleanings: {},
  };
}

export function incrementCount(counts, key) {
  counts[key] = (counts[key] ?? 0) + 1;
}

export function hasMassVanish({ vanishedCount, liveCount }) {
  return vanishedCount > liveCount / 2;
}
