import { TITLE_MESSAGE } from '@scanline-scout/common/schemas/finds.js';
import { createFieldError } from '../http/apiError.js';
import { findModel } from '../models/modelQueries.js';

async function identifyByModel(database, { title, modelId }) {
  const model = await findModel(database, modelId);
  if (!model) {
    throw createFieldError('modelId', "We couldn't find that model.", 'unknown_model');
  }
  return {
    title: title || `${model.brand} ${model.modelNumber}`,
    brand: model.brand,
    type: model.type,
    modelId: model.id,
    modelNumber: model.modelNumber,
    isLinkedByUser: true,
  };
}

function identifyByTitle(titleReader, title) {
  if (!title) {
    throw createFieldError('title', TITLE_MESSAGE);
  }
  // The reader's `isSet` is ignored: the collector has seen the set.
  const { brand, type, model } = titleReader.readTitle(title);
  return {
    title,
    brand: brand ?? null,
    type: type ?? 'other',
    modelId: model?.id ?? null,
    modelNumber: model?.modelNumber ?? null,
    isLinkedByUser: false,
  };
}

/** Returns the `{title, brand, type, modelId, modelNumber, isLinkedByUser}` of a find's set. */
export async function identifyFind({ transaction, titleReader }, { title, modelId }) {
  return modelId
    ? identifyByModel(transaction, { title, modelId })
    : identifyByTitle(titleReader, title);
}
