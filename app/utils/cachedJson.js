// Best-effort storage for values that have a default. Do not use it for user-created content.

/** Returns the JSON value at `key`, or null when it is missing or unreadable. */
export async function readCachedJson(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}

export async function writeCachedJson(storage, key, value) {
  try {
    await storage.setItem(key, JSON.stringify(value));
  } catch {
    // A full disk must not interrupt the app: `value` stays in memory until the next launch.
  }
}
