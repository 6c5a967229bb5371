// A thread is `{items, nextPage}`: consecutive messages, newest first, and the cursor of the older
// ones. Pages, acks and socket events arrive in any order, so each is merged by message id.

function compareNewestFirst(firstMessage, secondMessage) {
  return Number(secondMessage.id) - Number(firstMessage.id);
}

/** An outdated copy of a message undoes neither its reading nor its hiding. */
function combineCopies(cachedMessage, message) {
  const isHidden = cachedMessage.body === null || message.body === null;
  return {
    // An update event has no `set`.
    ...cachedMessage,
    ...message,
    readAt: cachedMessage.readAt ?? message.readAt,
    ...(isHidden && { body: null, set: null, spot: null }),
  };
}

function hasMessage(thread, message) {
  return thread.items.some(({ id }) => id === message.id);
}

export function mergeMessages(thread, messages) {
  const messagesById = new Map(thread.items.map((message) => [message.id, message]));
  for (const message of messages) {
    const cachedMessage = messagesById.get(message.id);
    messagesById.set(message.id, cachedMessage ? combineCopies(cachedMessage, message) : message);
  }
  return { ...thread, items: [...messagesById.values()].sort(compareNewestFirst) };
}

/** Ignores a `message` that is not loaded, since adding it would leave a gap. */
export function updateMessage(thread, message) {
  if (!hasMessage(thread, message)) {
    return thread;
  }
  // Only an update event shows a hidden message again.
  const items = thread.items.map((item) =>
    item.id === message.id ? { ...item, body: message.body } : item,
  );
  return mergeMessages({ ...thread, items }, [message]);
}

/** Merges the newest `page`. Older cached messages are dropped when a gap may separate the two. */
export function mergeNewestPage(thread, page) {
  if (!thread) {
    return page;
  }
  const oldestMessage = page.items.at(-1);
  if (!page.nextPage || hasMessage(thread, oldestMessage)) {
    return mergeMessages(thread, page.items);
  }
  const newerMessages = thread.items.filter(
    (message) => compareNewestFirst(message, oldestMessage) < 0,
  );
  return mergeMessages(page, newerMessages);
}

/** Merges the `page` at `cursor`, unless the thread was replaced while that page was loading. */
export function mergeOlderPage(thread, page, cursor) {
  if (thread.nextPage !== cursor) {
    return thread;
  }
  return { ...mergeMessages(thread, page.items), nextPage: page.nextPage };
}

/** A read receipt names one message, and covers every earlier message from the same sender. */
export function isCoveredByReceipt(message, lastReadMessage) {
  return Boolean(lastReadMessage) && compareNewestFirst(lastReadMessage, message) <= 0;
}
