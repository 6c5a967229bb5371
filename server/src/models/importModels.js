import { EMPTY_MODEL, isFieldEmpty } from '@scanline-scout/common/modelFields.js';
import { runInTransaction } from '../database/transaction.js';
import { normalizeBrand } from '../titles/brands.js';
import { getBrandKey, getModelKey } from '../titles/modelKey.js';
import { insertModels, listModelsForImport, lockCatalog, updateModels } from './modelQueries.js';
import {
  NAME_FIELDS,
  affectsSets,
  buildDiff,
  omitFields,
  omitUnorderedYears,
} from './modelRules.js';
import { propagateModelChanges, relinkQueuedSets } from './relinkSets.js';
import { invalidateManifest } from './snapshotQueries.js';

const ORIGIN_NAMES = ['importedNameKey', 'isConfirmed', 'decodedFields'];

/** Returns the values of `row` that may replace those of `storedModel`. */
function selectImportedValues(storedModel, row, { shouldOverwrite }) {
  if (!storedModel.isConfirmed) {
    return omitFields(row, ['brand']);
  }
  const keptFields = [...NAME_FIELDS, ...storedModel.editedFields];
  // Many tables list only a set's best input, which must not shorten a fuller list.
  if (row.inputs?.every((input) => storedModel.inputs.includes(input))) {
    keptFields.push('inputs');
  }
  if (!shouldOverwrite) {
    keptFields.push(...Object.keys(row).filter((field) => !isFieldEmpty(storedModel, field)));
  }
  return omitUnorderedYears(storedModel, omitFields(row, keptFields));
}

/** Returns a function that finds the stored model for a row, by its current or a former name. */
function createModelFinder(storedModels) {
  const modelsById = new Map(storedModels.map((model) => [model.id, model]));
  // A current name comes last, so that it wins over another model's former name.
  const modelsByKey = new Map([
    ...storedModels.map((model) => [model.importedNameKey, model]),
    ...storedModels.map((model) => [model.nameKey, model]),
  ]);
  return (row) => {
    const model = modelsByKey.get(getModelKey(row));
    return model && modelsById.get(model.mergedInto ?? model.id);
  };
}

function planImport(storedModels, rows, { now, shouldOverwrite }) {
  const rowKeys = new Set(rows.map(getModelKey));
  const findStoredModel = createModelFinder(storedModels);
  const brandsByKey = new Map(
    [...rows.toReversed(), ...storedModels].map(({ brand }) => [
      getBrandKey(brand),
      normalizeBrand(brand),
    ]),
  );

  const plan = { newModels: [], changedModels: [], relinkedModelIds: [], confirmedCount: 0 };
  for (const row of rows) {
    const storedModel = findStoredModel(row);
    const origin = {
      importedNameKey: storedModel?.importedNameKey ?? getModelKey(row),
      isConfirmed: true,
      decodedFields: storedModel?.decodedFields.filter((field) => !(field in row)) ?? [],
    };
    if (!storedModel) {
      const brand = brandsByKey.get(getBrandKey(row.brand));
      plan.newModels.push({ ...EMPTY_MODEL, ...row, ...origin, brand, updatedAt: now });
      continue;
    }
    // A file may hold both names of a renamed model. The row with the current name applies.
    if (storedModel.nameKey !== getModelKey(row) && rowKeys.has(storedModel.nameKey)) {
      continue;
    }
    const values = selectImportedValues(storedModel, row, { shouldOverwrite });
    const diff = buildDiff(storedModel, values);
    if (storedModel.isConfirmed && Object.keys(diff).length === 0) {
      continue;
    }
    const attribution = shouldOverwrite && { updatedAt: now, updatedBy: null };
    plan.changedModels.push({ ...storedModel, ...values, ...origin, ...attribution });
    plan.confirmedCount += storedModel.isConfirmed ? 0 : 1;
    if (!storedModel.isConfirmed || affectsSets(diff)) {
      plan.relinkedModelIds.push(storedModel.id);
    }
  }
  return plan;
}

/**
 * Adds or updates a model per entry of `rows`, and returns `{counts, relinkedModelIds}`. With
 * `shouldOverwrite: false`, it only fills an existing model's empty fields, and keeps its editor.
 */
export async function saveModelRows(transaction, rows, { now, shouldOverwrite }) {
  await lockCatalog(transaction);
  const storedModels = await listModelsForImport(transaction);
  const plan = planImport(storedModels, rows, { now, shouldOverwrite });

  const newModelIds = await insertModels(transaction, plan.newModels, ORIGIN_NAMES);
  await updateModels(transaction, plan.changedModels, ORIGIN_NAMES);
  await invalidateManifest(transaction);
  const counts = {
    addedCount: plan.newModels.length + plan.confirmedCount,
    updatedCount: plan.changedModels.length - plan.confirmedCount,
    unchangedCount: rows.length - plan.newModels.length - plan.changedModels.length,
  };
  return { counts, relinkedModelIds: [...newModelIds, ...plan.relinkedModelIds] };
}

/** Imports `rows` in one transaction, links the sets that name them, and returns the counts. */
export async function importModels(services, rows) {
  const now = services.clock.now();
  const counts = await runInTransaction(services.database, async (transaction) => {
    const result = await saveModelRows(transaction, rows, { now, shouldOverwrite: true });
    await propagateModelChanges(transaction, result.relinkedModelIds, now);
    return result.counts;
  });
  await relinkQueuedSets(services);
  return counts;
}
