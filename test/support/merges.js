import assert from 'node:assert/strict';
import { flagDuplicate, resolveReport } from './moderation.js';

/** Has a moderator merge the two `setIds`. Returns `{survivingId, mergedId, undoMerge}`. */
export async function mergeSets(server, setIds) {
  const moderator = await server.signUpModerator();
  await resolveReport(moderator, await flagDuplicate(moderator, ...setIds), 'merge');
  const [action] = (await moderator.get('/moderation/actions')).body.items;
  const survivingId = (await server.guest.get(`/sets/${setIds[0]}`)).body.id;

  async function undoMerge() {
    const { status, body } = await moderator.post(`/moderation/actions/${action.id}/undo`, {});
    assert.equal(status, 204, JSON.stringify(body));
  }

  return { survivingId, mergedId: setIds.find((id) => id !== survivingId), undoMerge };
}
