import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { createNotFoundError } from '../http/apiError.js';
import { readModel } from './modelQueries.js';
import { IS_MODEL_LISTED, addSetSummaries } from './modelSets.js';
import { readRevisionPage } from './revisionQueries.js';

/** `readModel` that also throws a 404 for an unconfirmed model with no set that the viewer can open. */
export async function readVisibleModel(database, modelId) {
  const model = await readModel(database, modelId);
  const isVisible = await queryFirstRow(
    database,
    sql`SELECT FROM models WHERE id = ${model.id} AND ${IS_MODEL_LISTED}`,
  );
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
