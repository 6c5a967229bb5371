import { normalizeBrand } from '../titles/brands.js';
import { insertModels, listModelsForImport, lockCatalog, updateModels } from './modelQueries.js';
import { EMPTY_MODEL, buildDiff, getBrandKey, getModelKey, hasOrderedYears } from './modelRules.js';
import { propagateModelChanges } from './setLinks.js';

const NAME_FIELDS = ['brand', 'modelNumber'];

/** Returns `storedModel` with the values of `row`, except where a collector has set the field. */
function mergeRow(storedModel, row) {
  const keptFields = [...NAME_FIELDS, ...storedModel.editedFields];
  // Many tables list only a set's best input, which must not shorten a fuller list.
  if (row.inputs?.every((input) => storedModel.inputs.includes(input))) {
    keptFields.push('inputs');
  }
  const entries = Object.entries(row).filter(([field]) => !keptFields.includes(field));
  const mergedModel = { ...storedModel, ...Object.fromEntries(entries) };
  const { yearFrom, yearTo } = hasOrderedYears(mergedModel) ? mergedModel : storedModel;
  return { ...mergedModel, yearFrom, yearTo };
}

function planImport(storedModels, rows) {
  const rowKeys = new Set(rows.map(getModelKey));
  // A current name comes last, so that it wins over another model's former name.
  const modelsByKey = new Map([
    ...storedModels.map((model) => [model.importedNameKey, model]),
    ...storedModels.map((model) => [model.nameKey, model]),
  ]);
  const brandsByKey = new Map(
    [...rows.toReversed(), ...storedModels].map(({ brand }) => [
      getBrandKey(brand),
      normalizeBrand(brand),
    ]),
  );

  const plan = { newModels: [], changedModels: [], retypedModelIds: [] };
  for (const row of rows) {
    const storedModel = modelsByKey.get(getModelKey(row));
    if (!storedModel) {
      const brand = brandsByKey.get(getBrandKey(row.brand));
      plan.newModels.push({ ...EMPTY_MODEL, ...row, brand });
      continue;
    }
    // A file may hold both names of a renamed model. The row with the current name applies.
    if (storedModel.nameKey !== getModelKey(row) && rowKeys.has(storedModel.nameKey)) {
      continue;
    }
    const mergedModel = mergeRow(storedModel, row);
    const diff = buildDiff(storedModel, mergedModel);
    if (Object.keys(diff).length > 0) {
      plan.changedModels.push(mergedModel);
    }
    if (diff.type) {
      plan.retypedModelIds.push(storedModel.id);
    }
  }
  return plan;
}

/** Adds or updates a model per entry of `rows`, and links the sets that name the new ones. */
export async function importModels(transaction, rows, now) {
  await lockCatalog(transaction);
  const storedModels = await listModelsForImport(transaction);
  const { newModels, changedModels, retypedModelIds } = planImport(storedModels, rows);

  const newModelIds = await insertModels(transaction, newModels, { userId: null, now });
  await updateModels(transaction, changedModels, { userId: null, now });
  await propagateModelChanges(transaction, [...newModelIds, ...retypedModelIds], now);
  return {
    addedCount: newModels.length,
    updatedCount: changedModels.length,
    unchangedCount: rows.length - newModels.length - changedModels.length,
  };
}
