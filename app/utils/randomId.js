/** Returns an id that is unique among one user's drafts, photos and messages. It is not a secret. */
export function createRandomId() {
  return Date.now().toString(36) + Math.random().toString(36).slice(2);
}
