/** A clock that runs in real time, `offsetMs` ahead. With `frozenAt` it moves only when advanced. */
export function createMovableClock({ offsetMs: initialOffsetMs = 0, frozenAt } = {}) {
  let offsetMs = initialOffsetMs;
  return {
    now: () => new Date(new Date(frozenAt ?? Date.now()).getTime() + offsetMs),
    getOffsetMs: () => offsetMs,
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
  };
}
