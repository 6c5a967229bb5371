/** Returns a method that does nothing for each of `methodNames`. */
export function ignoreCalls(...methodNames) {
  return Object.fromEntries(methodNames.map((methodName) => [methodName, () => {}]));
}

export const EVENT_EMITTER_METHODS = ignoreCalls('addListener', 'removeListeners');
