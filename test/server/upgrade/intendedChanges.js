// Where a reply differs from that of release 1.0.0 on purpose. Each entry states its reason.

/** Each takes every object of a recorded reply, at any depth, and edits it in place. */
const OBJECT_CHANGES = [
  // A find's `lastSeenAt` is its last sighting.
  (object) => object.source === 'community' && delete object.lastSeenAt,
];

/** By the reply's name. Each edits the recorded body in place. */
const REPLY_CHANGES = {};

/** Returns the body that the current server must give for a recorded reply. */
export function buildExpectedBody({ name, body }) {
  const expectedBody = JSON.parse(JSON.stringify(body), (_key, value) => {
    if (value?.constructor === Object) {
      OBJECT_CHANGES.forEach((applyChange) => applyChange(value));
    }
    return value;
  });
  REPLY_CHANGES[name]?.(expectedBody);
  return expectedBody;
}
