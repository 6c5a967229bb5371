import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { createNotFoundError } from '../http/apiError.js';
import { IS_SET_VISIBLE } from '../sets/setQueries.js';
import { readModel } from './modelQueries.js';
import { addSetSummaries } from './modelSets.js';
import { readRevisionPage } from './revisionQueries.js';

/** `readModel` that also throws a 404 for an unconfirmed model with no public set or set of the viewer. */
export async function readVisibleModel(database, modelId, { viewerId }) {
  const model = await readModel(database, modelId);
  const isVisible =
    model.isConfirmed ||
    (await queryFirstRow(
      database,
      sql`
        SELECT FROM sets WHERE model_id = ${model.id} AND (
          ${IS_SET_VISIBLE}
          OR EXISTS (SELECT FROM finds WHERE set_id = sets.id AND user_id = ${viewerId})
          OR EXISTS (SELECT FROM purchases WHERE set_id = sets.id AND user_id = ${viewerId})
        )
        LIMIT 1`,
    ));
  if (!isVisible) {
    throw createNotFoundError('model');
  }
  return model;
}

export async function readModelDetail(database, modelId, readContext) {
  const model = await readVisibleModel(database, modelId, readContext);
  const [summarizedModel] = await addSetSummaries(database, [model], readContext);
  const { items, nextPage } = await readRevisionPage(database, { modelId: model.id });
  return { ...summarizedModel, revisions: items, revisionsNextPage: nextPage };
}
