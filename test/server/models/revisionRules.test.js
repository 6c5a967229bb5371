import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildDiff } from '../../../server/src/models/modelRules.js';
import { buildRevertChanges } from '../../../server/src/models/revisionRules.js';

const INITIAL_NOTES = 'a';

test('after any edits and reverts, a field has the value of its newest live revision', () => {
  const operation = fc.oneof(
    fc.record({ notes: fc.constantFrom('a', 'b', 'c') }),
    fc.record({ revertIndex: fc.nat(3) }),
  );
  const property = fc.property(
    fc.array(operation, { maxLength: 14, size: 'max' }),
    (operations) => {
      const model = { notes: INITIAL_NOTES };
      const history = [];
      const listLiveRevisions = () => history.filter(({ status }) => status === 'live');

      for (const { notes, revertIndex } of operations) {
        const revision = listLiveRevisions()[revertIndex];
        if (revision) {
          Object.assign(model, buildRevertChanges(history, revision.id));
          revision.status = 'reverted';
        } else if (notes && notes !== model.notes) {
          history.unshift({
            id: history.length,
            status: 'live',
            diff: buildDiff(model, { notes }),
          });
          model.notes = notes;
        }
        assert.equal(model.notes, listLiveRevisions()[0]?.diff.notes.to ?? INITIAL_NOTES);
      }
    },
  );
  fc.assert(property, { seed: 48, numRuns: 5000 });
});
