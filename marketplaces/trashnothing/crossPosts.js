import { readId } from '../core/fields.js';

function getOfferKey(post) {
  const userId = readId(post?.user_id);
  const postId = readId(post?.post_id);
  return userId && postId && JSON.stringify([userId, post.title, post.content]);
}

/**
 * Keeps one copy of an offer that was posted to several groups. Each result is `{post, country}`.
 * The lowest `post_id` is kept, so the choice is the same in every cycle.
 */
export function removeCrossPosts(results) {
  const originalsByOfferKey = new Map();
  for (const { post } of results) {
    const offerKey = getOfferKey(post);
    const original = originalsByOfferKey.get(offerKey);
    if (offerKey && (!original || Number(post.post_id) < Number(original.post_id))) {
      originalsByOfferKey.set(offerKey, post);
    }
  }
  return results.filter(({ post }) => {
    const original = originalsByOfferKey.get(getOfferKey(post));
    return original === undefined || original === post;
  });
}
