import assert from 'node:assert/strict';

export async function postComment(user, setId, body = 'Does it have RGB?') {
  const reply = await user.post(`/sets/${setId}/comments`, { body });
  assert.equal(reply.status, 201, JSON.stringify(reply.body));
  return reply.body;
}

export async function listComments(client, setId) {
  return (await client.get(`/sets/${setId}/comments`)).body.items;
}

export async function fileReport(user, targetType, targetId, overrides) {
  const reply = await user.post('/reports', { targetType, targetId, reason: 'Spam', ...overrides });
  assert.equal(reply.status, 201, JSON.stringify(reply.body));
  return reply.body;
}

export function flagDuplicate(user, setId, duplicateOfSetId) {
  return fileReport(user, 'set', setId, { reason: 'Duplicate', duplicateOfSetId });
}

export function postAction(moderator, report, action) {
  return moderator.post(`/moderation/reports/${report.id}/actions`, { action });
}

export async function resolveReport(moderator, report, action) {
  const { status, body } = await postAction(moderator, report, action);
  assert.equal(status, 204, JSON.stringify(body));
}

/** Returns `report` as the first page of the queue shows it, or undefined once it is closed. */
export async function findQueueItem(moderator, report) {
  const { body } = await moderator.get('/moderation/reports');
  return body.items.find((item) => item.id === report.id);
}

/** Applies `changes` to the catalog model `modelNumber`. Returns the previous model and the edit. */
export async function editModel(user, modelNumber, changes) {
  const [{ id }] = (await user.get('/models', { query: modelNumber })).body.items;
  const { body: model } = await user.get(`/models/${id}`);
  const { body } = await user.put(`/models/${id}`, changes);
  return { model, revision: body.revisions[0] };
}

/** Reports a target as `moderator`, resolves the report with `action`, and returns the log item. */
export async function moderate(moderator, action, { targetType, targetId, ...overrides }) {
  await resolveReport(
    moderator,
    await fileReport(moderator, targetType, targetId, overrides),
    action,
  );
  return (await moderator.get('/moderation/actions')).body.items[0];
}

export function mergeSets(moderator, targetId, duplicateOfSetId) {
  return moderate(moderator, 'merge', { targetType: 'set', targetId, duplicateOfSetId });
}

export function hideTarget(moderator, targetType, targetId) {
  return moderate(moderator, 'hide', { targetType, targetId });
}

export async function undoAction(moderator, logItem) {
  const { status, body } = await moderator.post(`/moderation/actions/${logItem.id}/undo`);
  assert.equal(status, 204, JSON.stringify(body));
}
