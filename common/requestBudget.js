export class BudgetExhaustedError extends Error {
  constructor(limit) {
    super(`Request budget exhausted (limit=${limit})`);
    this.name = 'BudgetExhaustedError';
  }
}

/** Counts the requests that one ingestion cycle sends to a marketplace, up to `limit`. */
export function createRequestBudget(limit) {
  let spentCount = 0;
  return {
    getSpentCount: () => spentCount,
    getRemainingCount: () => limit - spentCount,
    spendRequest() {
      if (spentCount >= limit) {
        throw new BudgetExhaustedError(limit);
      }
      spentCount += 1;
    },
  };
}
