export class BudgetExhaustedError extends Error {
  constructor(limit) {
    super(`Request budget exhausted (limit=${limit})`);
    this.name = 'BudgetExhaustedError';
  }
}

/** True when further requests in this cycle would be refused too. */
export function isQuotaError(error) {
  return (
    error instanceof BudgetExhaustedError ||
    error.code === 'rate_limited' ||
    error.statusCode === 429
  );
}

/** Counts the requests that one ingestion cycle sends to a marketplace, up to `limit`. */
export function createRequestBudget(limit) {
  let spentCount = 0;
  let remainingCount = limit;
  return {
    getSpentCount: () => spentCount,
    getRemainingCount: () => remainingCount,
    spendRequest() {
      if (remainingCount <= 0) {
        throw new BudgetExhaustedError(limit);
      }
      spentCount += 1;
      remainingCount -= 1;
    },
    /** Allows no further request, without counting any as spent. */
    discardRemaining() {
      remainingCount = 0;
    },
  };
}
