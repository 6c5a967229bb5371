import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import fc from 'fast-check';
import { runJobs } from '../../../dev/runAllJobs.js';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { ApiError } from '../../../server/src/http/apiError.js';
import { createModel, editModel } from '../../../server/src/models/editModel.js';
import { hideRevision, unhideRevision } from '../../../server/src/models/hideRevision.js';
import { modelJobs } from '../../../server/src/models/jobs.js';
import { mergeModels } from '../../../server/src/models/mergeModels.js';
import { strikeRemnants } from '../../../server/src/models/remnants.js';
import { revertRevision } from '../../../server/src/models/revertRevision.js';
import { logFind } from '../../support/finds.js';
import { startTestServer } from '../../support/testServer.js';

const NAME_COUNT = 3;

// Each query returns the rows that break its rule.
const VIOLATION_QUERIES = {
  'a merged model points to a survivor': `
    SELECT merged.id FROM models AS merged JOIN models ON models.id = merged.merged_into
    WHERE models.merged_into IS NOT NULL OR models.removed_at IS NOT NULL`,
  'a set has the model that its title names': `
    SELECT sets.id FROM sets
    LEFT JOIN models ON name_key = lower(replace(title, '-', '')) AND removed_at IS NULL
    WHERE (model_id = coalesce(models.merged_into, models.id)) IS NOT TRUE`,
  'only a live revision holds points': `
    SELECT ref_id FROM point_entries JOIN model_revisions ON model_revisions.id = ref_id
    WHERE reason = 'model_edit' AND status <> 'live'`,
};

let server;

before(async () => {
  server = await startTestServer({ frozenAt: '2027-03-01T12:00:00Z' });
});
after(() => server.close());

async function listIds(query) {
  return (await server.database.query(query)).rows.map((row) => row.id);
}

/** Runs `write` with arguments that `first` and `second` pick from the newest rows. */
async function runOperation([write, first, second], { user, modelNumbers }) {
  const modelIds = await listIds('SELECT id FROM models ORDER BY id DESC LIMIT 5');
  const revisionIds = await listIds('SELECT id FROM model_revisions ORDER BY id DESC LIMIT 5');
  const fields = { brand: 'Sony', modelNumber: modelNumbers[second % NAME_COUNT], type: 'tv' };
  const options = {
    modelId: modelIds[first],
    intoModelId: modelIds[second],
    revisionId: revisionIds[first % revisionIds.length],
    fields: { ...fields, [second % 2 ? 'yearFrom' : 'yearTo']: 1990 + first },
    expected: {},
    user,
    now: server.clock.now(),
  };
  await runInTransaction(server.database, (transaction) => write(transaction, options)).catch(
    (error) => {
      if (!(error instanceof ApiError) || write === hideRevision) {
        throw error;
      }
    },
  );
}

test('after any catalog writes, a hide succeeds and models, sets and points agree', async () => {
  const writes = [
    createModel,
    editModel,
    mergeModels,
    revertRevision,
    hideRevision,
    unhideRevision,
    strikeRemnants,
  ];
  const operation = fc.tuple(fc.constantFrom(...writes), fc.nat(4), fc.nat(4));
  const sequences = fc.sample(fc.array(operation, { minLength: 40, maxLength: 40 }), {
    seed: 17,
    numRuns: 8,
    unbiased: true,
  });

  for (const [runIndex, operations] of sequences.entries()) {
    const user = await server.signUpModerator();
    const modelNumbers = Array.from(
      { length: NAME_COUNT },
      (_, index) => `KV-32HS9${runIndex}${index}`,
    );
    for (const modelNumber of modelNumbers) {
      await logFind(user, { title: `Sony ${modelNumber}` });
    }
    for (const [step, nextOperation] of [[createModel, 0, 0], ...operations].entries()) {
      await runOperation(nextOperation, { user, modelNumbers });
      server.clock.advanceBy(24 * HOUR_MS);
      await runJobs(server.services, modelJobs);
      for (const [rule, query] of Object.entries(VIOLATION_QUERIES)) {
        const { rowCount } = await server.database.query(query);
        assert.equal(
          rowCount,
          0,
          `${rule} (run=${runIndex}, step=${step}, write=${nextOperation[0].name})`,
        );
      }
    }
  }
});
