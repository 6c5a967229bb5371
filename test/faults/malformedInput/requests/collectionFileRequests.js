import { buildCsvForm } from '../../../support/collectionFiles.js';

export const COLLECTION_FILE_REQUESTS = {
  'GET /collection/export': () => ({}),
  'POST /collection/import': () => ({
    query: {
      dryRun: false,
      columns: 'title,acquiredOn',
      hasHeader: true,
      currency: 'EUR',
      acquiredOrder: 'dmy',
      manufacturedOrder: 'dmy',
    },
    body: buildCsvForm('Name,Date\nSony PVM-14L2,03.04.2022'),
  }),
};
