import assert from 'node:assert/strict';
import { parse } from 'csv-parse/sync';

export function buildCsvForm(content) {
  const form = new FormData();
  form.append('file', new Blob([content], { type: 'text/csv' }), 'sets.csv');
  return form;
}

/** Posts `content`, which is text or bytes, to the import route with the query `options`. */
export function postCsv(user, content, options = {}) {
  return user.post(`/collection/import?${new URLSearchParams(options)}`, buildCsvForm(content));
}

/** `postCsv` that must succeed. Returns the body. */
export async function importCsv(user, content, options) {
  const { status, body } = await postCsv(user, content, options);
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

export async function exportCsv(user) {
  const { status, body } = await user.get('/collection/export');
  assert.equal(status, 200);
  return body.toString();
}

/** Returns the exported rows as objects by header, without the id. */
export async function readExportedRows(user) {
  const records = parse(await exportCsv(user), { bom: true, columns: true });
  return records.map((record) => Object.fromEntries(Object.entries(record).slice(0, -1)));
}
