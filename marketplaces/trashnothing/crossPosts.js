import { readId } from '../core/fields.js';

function getOfferKey(post) {
  const userId = readId(post?.user_id);
  const postId = readId(post?.post_id);
  return userId && postId && JSON.stringify([userId, post.title, post.content]);
}

/**
 * Returns the ids of the further copies of each offer that was posted to several groups.
 * The lowest `post_id` is the original, so the choice is the same in every cycle.
 */
export function findCrossPostIds(posts) {
  const offers = posts
    .filter(getOfferKey)
    .sort((first, second) => Number(first.post_id) - Number(second.post_id));
  const originalIdsByOfferKey = new Map();
  const crossPostIds = new Set();
  for (const post of offers) {
    const offerKey = getOfferKey(post);
    const postId = readId(post.post_id);
    if (!originalIdsByOfferKey.has(offerKey)) {
      originalIdsByOfferKey.set(offerKey, postId);
    } else if (originalIdsByOfferKey.get(offerKey) !== postId) {
      crossPostIds.add(postId);
    }
  }
  return crossPostIds;
}
