import { saveModelLinks } from '../models/linkQueries.js';
import { allocateSetIds, refreshSets } from '../sets/refreshSets.js';
import { allocateEventIds } from './entryQueries.js';
import { pickFields } from './entryValues.js';
import { awardFindPoint } from './findPoints.js';
import { saveFindLocation, saveFinds } from './findRecords.js';
import { applyFindChanges, prepareModels } from './findValues.js';
import { FIND_ITEM_FIELDS, applyItemChanges, createEmptyItem } from './itemValues.js';
import { saveItems } from './purchaseRecords.js';

async function buildRecords(context, input, { setId, findId, purchaseId }) {
  const { user, now } = context;
  const loggedAt = new Date(Math.min(input.loggedAt ?? now, now));
  const emptyFind = { id: findId, setId, userId: user.id, photos: [], isPrivate: false, loggedAt };
  const find = await applyFindChanges(context, emptyFind, input);
  const link = input.modelId && { setId, modelId: input.modelId, userId: user.id };
  if (find.kind !== 'bought') {
    return { input, find, link };
  }
  const emptyItem = createEmptyItem(context, { id: purchaseId, setId, findId });
  const item = await applyItemChanges(context, emptyItem, pickFields(input, FIND_ITEM_FIELDS));
  return { input, find, link, item };
}

/** Logs a find for each validated body in `inputs`. Returns their `{setId, findId, purchaseId}`. */
export async function logFinds(context, inputs) {
  const { transaction, now } = context;
  await prepareModels(context, inputs);
  const setIds = await allocateSetIds(transaction, inputs.length);
  const eventIds = await allocateEventIds(transaction, 2 * inputs.length);
  const logs = [];
  for (const [index, input] of inputs.entries()) {
    const [findId, purchaseId] = eventIds.slice(2 * index, 2 * index + 2);
    logs.push(await buildRecords(context, input, { setId: setIds[index], findId, purchaseId }));
  }

  const listRecords = (name) => logs.map((log) => log[name]).filter(Boolean);
  await saveFinds(transaction, listRecords('find'), now);
  await saveItems(transaction, listRecords('item'));
  await saveModelLinks(transaction, listRecords('link'), now);
  for (const { input, find } of logs) {
    if (input.location) {
      await saveFindLocation(transaction, find, input.location);
    }
    if (!find.isPrivate) {
      await awardFindPoint(context, find);
    }
  }
  await refreshSets(transaction, setIds, { now });
  return logs.map(({ find, item }) => ({
    setId: find.setId,
    findId: find.id,
    purchaseId: item?.id,
  }));
}
