import { runInTransaction } from '../database/transaction.js';
import { refreshSets } from './refreshSets.js';

export const REFRESH_BATCH_SIZE = 200;

/** Refreshes the sets that `claimBatch(transaction)` returns, until it returns none. */
export async function refreshInBatches(
  { database, clock },
  { signal, claimBatch, isSilent = true },
) {
  let batchLength;
  do {
    batchLength = await runInTransaction(database, async (transaction) => {
      const setIds = (await claimBatch(transaction)).map((set) => set.id);
      await refreshSets(transaction, setIds, { now: clock.now(), isSilent });
      return setIds.length;
    });
  } while (batchLength === REFRESH_BATCH_SIZE && !signal?.aborted);
}
