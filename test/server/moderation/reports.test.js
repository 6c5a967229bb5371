import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REPORT_TARGET_TYPES } from '@scanline-scout/common/enums.js';
import { MAX_REPORT_TEXT_LENGTH } from '@scanline-scout/common/schemas/reports.js';
import { REPORT_RATE_LIMIT } from '../../../server/src/reports/routes.js';
import {
  editModel,
  fileReport,
  findQueueItem,
  listComments,
  postAction,
  postComment,
  resolveReport,
} from '../../support/moderation.js';
import { setUpModeration } from './support.js';

const fixture = setUpModeration();

test('the queue offers the actions that fit each target type', async () => {
  const { author, reporter, moderator, setId } = fixture;
  const { revision } = await editModel(author, 'PVM-20M2U', { tubeType: 'Cardboard' });
  const cases = [
    ['comment', (await postComment(author, setId)).id, ['dismiss', 'hide', 'ban']],
    ['message', (await fixture.sendToReporter('Pay first')).id, ['dismiss', 'hide', 'ban']],
    ['set', setId, ['dismiss', 'hide']],
    ['revision', revision.id, ['dismiss', 'revert', 'hide', 'ban']],
    ['user', author.id, ['dismiss', 'ban']],
  ];

  for (const [targetType, targetId, expectedActions] of cases) {
    const item = await findQueueItem(moderator, await fileReport(reporter, targetType, targetId));
    assert.equal(item.target.id, targetId, targetType);
    assert.deepEqual(item.actions, expectedActions, targetType);
  }
});

test('a report on a missing target is a 404', async () => {
  for (const targetType of REPORT_TARGET_TYPES) {
    const report = { targetType, targetId: '999999', reason: 'Spam' };
    assert.equal((await fixture.reporter.post('/reports', report)).status, 404, targetType);
  }
});

test('an invalid report is refused with the name of the field', async () => {
  const { reporter, setId } = fixture;
  const cases = [
    ['reason', { reason: ' ' }],
    ['note', { note: 'x'.repeat(MAX_REPORT_TEXT_LENGTH + 1) }],
    ['duplicateOfSetId', { duplicateOfSetId: setId }],
    ['duplicateOfSetId', { targetType: 'user', duplicateOfSetId: setId }],
  ];

  for (const [expectedField, overrides] of cases) {
    const report = { targetType: 'set', targetId: setId, reason: 'Spam', ...overrides };
    const { body } = await reporter.post('/reports', report);
    assert.deepEqual(Object.keys(body.fields), [expectedField]);
  }
});

test('a moderator sees the reported message and no other', async () => {
  await fixture.sendToReporter('My street address');
  const message = await fixture.sendToReporter('Wire me the money');

  const report = await fileReport(fixture.reporter, 'message', message.id);

  const item = await findQueueItem(fixture.moderator, report);
  assert.equal(item.target.body, 'Wire me the money');
  assert.doesNotMatch(JSON.stringify(item), /street address/);
});

test("a moderator cannot read others' messages by reporting them", async () => {
  const message = await fixture.sendToReporter('Private');

  const report = { targetType: 'message', targetId: message.id, reason: 'Spam' };

  assert.equal((await fixture.moderator.post('/reports', report)).status, 404);
});

test('reporting a target again updates the open report', async () => {
  const { reporter, setId } = fixture;
  const report = await fileReport(reporter, 'set', setId, { note: 'Stock photo' });

  const repeatedReport = await fileReport(reporter, 'set', setId, { reason: 'Scam' });

  assert.deepEqual(repeatedReport, { ...report, reason: 'Scam' });
});

test('reporting is rate limited', async () => {
  const report = { targetType: 'set', targetId: fixture.setId, reason: 'Spam' };
  for (let count = 0; count < REPORT_RATE_LIMIT.limit; count += 1) {
    await fixture.reporter.post('/reports', report);
  }

  assert.equal((await fixture.reporter.post('/reports', report)).status, 429);
});

test('a user who is not a moderator can neither read the queue nor act on it', async () => {
  const { reporter, author } = fixture;
  const report = await fileReport(reporter, 'user', author.id);

  assert.equal((await reporter.get('/moderation/reports')).status, 403);
  assert.equal((await postAction(reporter, report, 'ban')).status, 403);
  assert.equal((await postAction(author, report, 'dismiss')).status, 403);
});

test('every route under /moderation requires a moderator', () => {
  const routes = fixture.server.app.routeTable.filter(({ url }) => url.startsWith('/moderation'));

  assert.deepEqual(new Set(routes.map((route) => route.access)), new Set(['moderator']));
});

test('dismissing closes the report and keeps the content', async () => {
  const { author, reporter, moderator, setId } = fixture;
  const comment = await postComment(author, setId);
  const report = await fileReport(reporter, 'comment', comment.id);

  await resolveReport(moderator, report, 'dismiss');

  assert.equal(await findQueueItem(moderator, report), undefined);
  assert.deepEqual(await listComments(reporter, setId), [comment]);
});

test('of two concurrent actions on one report, one is refused', async () => {
  const { reporter, moderator, setId } = fixture;
  const report = await fileReport(reporter, 'set', setId);

  const replies = await Promise.all([
    postAction(moderator, report, 'hide'),
    postAction(moderator, report, 'dismiss'),
  ]);

  assert.deepEqual(replies.map((reply) => reply.status).sort(), [204, 409]);
});

test('an action that the queue does not offer is refused', async () => {
  const report = await fileReport(fixture.reporter, 'set', fixture.setId);

  for (const action of ['merge', 'revert', 'ban']) {
    const { body } = await postAction(fixture.moderator, report, action);
    assert.equal(body.error, 'action_unavailable', action);
  }
});

test("a report keeps a message's text after its sender's account is deleted", async () => {
  const message = await fixture.sendToReporter('Wire me the money');
  const report = await fileReport(fixture.reporter, 'message', message.id);

  await fixture.author.delete('/me', { password: fixture.author.password });

  const { reportedText, author } = await findQueueItem(fixture.moderator, report);
  assert.deepEqual([reportedText, author], ['Wire me the money', null]);
});

test('a report keeps the text of a deleted comment', async () => {
  const comment = await postComment(fixture.author, fixture.setId, 'Cheap watches');
  const report = await fileReport(fixture.reporter, 'comment', comment.id);

  await fixture.author.delete(`/comments/${comment.id}`);

  assert.equal((await findQueueItem(fixture.moderator, report)).reportedText, 'Cheap watches');
});

test('resolving a report erases its copy of the text', async () => {
  const comment = await postComment(fixture.author, fixture.setId, 'Cheap watches');
  const report = await fileReport(fixture.reporter, 'comment', comment.id);

  await resolveReport(fixture.moderator, report, 'dismiss');

  const query = 'SELECT * FROM reports WHERE id = $1';
  assert.doesNotMatch(
    JSON.stringify((await fixture.server.database.query(query, [report.id])).rows),
    /watches/,
  );
});
