import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import {
  COLUMN_LABELS,
  DATE_ORDER_OPTIONS,
} from '@scanline-scout/common/schemas/collectionFiles.js';
import { ITEM_DETAIL_FIELDS } from '@scanline-scout/common/schemas/finds.js';
import { pickFields } from '../finds/entryValues.js';
import { logFinds } from '../finds/logFind.js';
import { runUserWrite } from '../finds/userWrite.js';
import { createFieldError } from '../http/apiError.js';
import { loadTitleReader } from '../titles/loadTitleReader.js';
import { readAllItems, saveImportedRows } from './itemQueries.js';
import { addRowHashes, listNewItems } from './listNewItems.js';
import { parseCollectionFile } from './parseCollectionFile.js';

const PREVIEW_ROW_COUNT = 10;
const ITEM_FIELDS = ['title', 'notes', 'pricePaidCents', 'currency', ...ITEM_DETAIL_FIELDS];

async function parseUpload({ database, clock }, { user, bytes, options }) {
  const { readTitle } = await loadTitleReader(database);
  const homeCurrency = getCountryCurrency(user.homeCountry);
  const { items, report } = parseCollectionFile(bytes, {
    options,
    homeCurrency,
    readTitle,
    now: clock.now(),
  });
  return { report, items: items.map((item) => addRowHashes({ ...item, modelId: item.model?.id })) };
}

function buildResult({ report, items }, newItems) {
  return {
    ...report,
    newCount: newItems.length,
    knownCount: items.length - newItems.length,
    newRows: newItems.slice(0, PREVIEW_ROW_COUNT).map(({ model, ...item }) => ({
      ...pickFields(item, ['rowNumber', 'acquiredOn', ...ITEM_FIELDS]),
      modelName: model && `${model.brand} ${model.modelNumber}`,
    })),
  };
}

function assertDatesSettled({ dateQuestions }) {
  const question = dateQuestions.find(({ order }) => order === null);
  if (question) {
    const message = `${COLUMN_LABELS[question.field]} "${question.example}" could start with the day or the month. Choose one.`;
    throw createFieldError(DATE_ORDER_OPTIONS[question.field], message, 'ambiguous_dates');
  }
}

function buildFindInput(item) {
  return {
    ...pickFields(item, ['modelId', ...ITEM_FIELDS]),
    date: item.acquiredOn,
    kind: 'bought',
    isPrivate: true,
  };
}

/** Reports what importing `upload`, which is `{user, bytes, options}`, would add. */
export async function previewImport(services, upload) {
  const file = await parseUpload(services, upload);
  const storedItems = await readAllItems(services.database, upload.user.id);
  return buildResult(file, listNewItems(file.items, storedItems));
}

/** Logs each new row of `upload` as a private bought find, all in one transaction. */
export async function importCollection(services, upload) {
  const file = await parseUpload(services, upload);
  assertDatesSettled(file.report);
  return runUserWrite(services, upload.user, async (context) => {
    const newItems = listNewItems(
      file.items,
      await readAllItems(context.transaction, upload.user.id),
    );
    if (newItems.length > 0) {
      const logs = await logFinds(context, newItems.map(buildFindInput));
      await saveImportedRows(
        context.transaction,
        logs.map((log, index) => ({ ...newItems[index], ...log })),
      );
    }
    return buildResult(file, newItems);
  });
}
