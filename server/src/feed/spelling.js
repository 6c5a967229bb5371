import getEditDistance from 'damerau-levenshtein';
import sql from 'sql-template-tag';
import {
  MAX_QUERY_WORD_COUNT,
  buildSearchQuery,
  removePluralEnding,
  splitWords,
} from '../sets/searchText.js';
import { KNOWN_BRANDS } from '../titles/brands.js';
import { buildTokenIndexCondition } from './feedConditions.js';

const COMMON_WORDS = `trinitron diamondtron diamondscan multisync multiscan syncmaster flexscan
  beovision profeel megaview videosphere quintrix flatron wega television monitor broadcast computer
  arcade component composite scart multiformat professional portable widescreen monochrome vintage
  retro gaming remote working tested untested broken woodgrain fernseher röhrenfernseher
  röhrenmonitor`;
// Shorter words are within one edit of too many others.
const SPELLED_WORD_PATTERN = /\p{L}{4,}/u;
// Only the last "s" of a model number is doubtful: it is a plural in "1702s", but not in "1084s".
const PLURAL_NUMBER_PATTERN = /[a-z-]*\d[a-z\d-]{2,}['’]?s(?!-)/u;
const CORRECTABLE_WORD_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\p{N}-])(?:${SPELLED_WORD_PATTERN.source}|${PLURAL_NUMBER_PATTERN.source})(?![\p{L}\p{N}])`,
  'giu',
);
const MIN_LENGTH_FOR_TWO_EDITS = 7;

const VOCABULARY = [COMMON_WORDS, ...KNOWN_BRANDS.map(({ name }) => name)]
  .flatMap((text) => text.toLowerCase().match(/\p{L}{4,}/gu) ?? [])
  .map((spelling) => ({ spelling, key: splitWords(spelling)[0] }));

/** Returns the closest word of the vocabulary, or null when `word` starts one or none is close. */
function findCorrection(word) {
  const key = splitWords(word).join('');
  if (VOCABULARY.some((entry) => entry.key.startsWith(removePluralEnding(key)))) {
    return null;
  }
  const maxEditCount = key.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const [closest] = VOCABULARY.filter(
    (entry) => Math.abs(entry.key.length - key.length) <= maxEditCount,
  )
    .map((entry) => ({ ...entry, editCount: getEditDistance(key, entry.key).steps }))
    .filter(({ editCount }) => editCount <= maxEditCount)
    .sort((first, second) => first.editCount - second.editCount);
  return closest?.spelling ?? null;
}

async function isWordInFeed(database, word) {
  // Materializing makes the planner use the index, as it would for all matches.
  const { rowCount } = await database.query(sql`
    WITH matches AS MATERIALIZED (
      SELECT FROM sets WHERE in_feed AND ${buildTokenIndexCondition(buildSearchQuery(word))}
    )
    SELECT FROM matches LIMIT 1`);
  return rowCount > 0;
}

/** Returns `pluralNumber` without its "s", or null when that finds nothing either. */
async function findSingularNumber(database, pluralNumber) {
  const number = pluralNumber.replace(/['’]?s$/i, '');
  return (await isWordInFeed(database, number)) ? number : null;
}

/** Returns `query` with its misspelled words corrected, or null when it has none. */
export async function suggestQuery(database, query = '') {
  const corrections = new Map();
  for (const word of new Set(
    query.match(CORRECTABLE_WORD_PATTERN)?.slice(0, MAX_QUERY_WORD_COUNT),
  )) {
    const correction = /\d/.test(word)
      ? await findSingularNumber(database, word)
      : findCorrection(word);
    if (correction && !(await isWordInFeed(database, word))) {
      corrections.set(word, correction);
    }
  }
  return corrections.size > 0
    ? query.replace(CORRECTABLE_WORD_PATTERN, (word) => corrections.get(word) ?? word)
    : null;
}
