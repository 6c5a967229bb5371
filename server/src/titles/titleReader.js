import { chooseLink } from './chooseLink.js';
import { findRejectionReason } from './classifyTitle.js';
import { chooseBrand, chooseModel, chooseType } from './describeSet.js';
import { chooseSchemeMatch } from './findModelNumber.js';
import { markModelNumbers } from './markModelNumbers.js';
import { createModelIndex, findModelMatches } from './modelIndex.js';
import { parseTerms } from './parseTerms.js';
import { createPhraseIndex } from './phraseIndex.js';
import { readFacts } from './readFacts.js';
import { removeAsides } from './removeAsides.js';
import { tokenizeTitle } from './tokenizeTitle.js';

// Longer than any marketplace allows. The limit bounds the work for one title.
const MAX_READ_LENGTH = 400;

/** A catalog match is evidence of a CRT, whatever its words mean in the vocabulary. */
function markCatalogMatches(matches) {
  for (const { entries, terms } of matches) {
    const [{ brand, model }] = entries;
    for (const term of terms.filter(({ role }) => role !== 'flatPanel')) {
      Object.assign(term, { role: 'modelNumber', brand, type: model.type, isCrt: true });
    }
  }
}

/**
 * Builds a reader for a catalog of `{id, brand, modelNumber, type, aliases}`, where the optional
 * `aliases` lists the `{brand, modelNumber}` of models that were merged into this one.
 *
 * `readTitle` returns `{isSet, reason, brand, type, model, modelNumber, facts}`. `modelNumber` is a
 * number of `brand` that the catalog lacks. All are filled also when `isSet` is false, for callers
 * that already know they have a set.
 */
export function createTitleReader(models) {
  const modelIndex = createModelIndex(models);
  const phraseIndex = createPhraseIndex([...modelIndex.keys()]);

  function readTitle(title) {
    const tokens = tokenizeTitle(title.slice(0, MAX_READ_LENGTH));
    const parsedTerms = parseTerms(tokens, phraseIndex);
    markModelNumbers(parsedTerms);
    const terms = removeAsides(parsedTerms);
    const matches = findModelMatches(modelIndex, terms);
    markCatalogMatches(matches);

    const reason = findRejectionReason(terms);
    const brand = chooseBrand(terms);
    const model = chooseModel(terms, matches, brand);
    const type = model?.type ?? chooseType(terms, brand);
    const schemeMatch = chooseSchemeMatch(terms, brand);
    const facts = readFacts({ tokens, terms, type, schemeMatch });
    const { isLot } = facts;
    const link = chooseLink(title, terms, { matches, model, brand, schemeMatch, isLot });
    return {
      isSet: reason === null,
      reason,
      brand: model?.brand ?? brand,
      type,
      model: link.model,
      modelNumber: link.modelNumber,
      facts,
    };
  }

  return { readTitle };
}
