import { isSameFieldValue } from '@scanline-scout/common/modelFields.js';
import { diffArrays } from 'diff';

// Shorter runs of words, such as "of the", are common to unrelated texts.
const MIN_COMMON_RUN_LENGTH = 12;
// Bounds the time of one comparison. Two whole notes of ordinary words differ by less.
const MAX_EDIT_WORD_COUNT = 1000;

/** Each word keeps the white space before it. */
function splitWords(text) {
  return ` ${text ?? ''}`.match(/\s+\S+/g) ?? [];
}

function joinWords(words) {
  return words.join('').trim();
}

/** A word stays the same when a later editor ends its sentence. */
function getWordKey(word) {
  return word.trim().replace(/[.,;:!?]$/, '');
}

/** Lists the runs of a word diff as `{added, removed, count, oldIndex, newIndex}`. */
function listDiffRuns(oldWords, newWords) {
  const runs = diffArrays(oldWords.map(getWordKey), newWords.map(getWordKey), {
    maxEditLength: MAX_EDIT_WORD_COUNT,
  }) ?? [
    { removed: true, count: oldWords.length },
    { added: true, count: newWords.length },
  ];
  let oldIndex = 0;
  let newIndex = 0;
  return runs.map((run) => {
    const indexedRun = { ...run, oldIndex, newIndex };
    oldIndex += run.added ? 0 : run.count;
    newIndex += run.removed ? 0 : run.count;
    return indexedRun;
  });
}

/** Maps the index of each added word in `toWords` to its insertion, `{replacedWords}`. */
function mapInsertions(fromWords, toWords) {
  const insertionsByIndex = new Map();
  let replacedWords = [];
  for (const { added, removed, count, oldIndex, newIndex } of listDiffRuns(fromWords, toWords)) {
    const insertion = { replacedWords };
    for (let offset = 0; added && offset < count; offset += 1) {
      insertionsByIndex.set(newIndex + offset, insertion);
    }
    replacedWords = removed ? fromWords.slice(oldIndex, oldIndex + count) : [];
  }
  return insertionsByIndex;
}

/** Maps the index of each of `laterWords` that was kept from `words` to its index there. */
function mapKeptWords(words, laterWords, minRunLength) {
  const originalIndexes = new Map();
  for (const { added, removed, count, oldIndex, newIndex } of listDiffRuns(words, laterWords)) {
    const runLength = joinWords(words.slice(oldIndex, oldIndex + count)).length;
    const isKept = !added && !removed && runLength >= minRunLength;
    for (let offset = 0; isKept && offset < count; offset += 1) {
      originalIndexes.set(newIndex + offset, oldIndex + offset);
    }
  }
  return originalIndexes;
}

function traceText({ from, to }, laterText) {
  const toWords = splitWords(to);
  const laterWords = splitWords(laterText);
  const insertionsByIndex = mapInsertions(splitWords(from), toWords);
  const addedText = joinWords(toWords.filter((_word, index) => insertionsByIndex.has(index)));
  const minRunLength = Math.min(MIN_COMMON_RUN_LENGTH, addedText.length);
  const originalIndexes = mapKeptWords(toWords, laterWords, minRunLength);

  const wordsByInsertion = new Map();
  const struckWords = [];
  laterWords.forEach((word, index) => {
    const insertion = insertionsByIndex.get(originalIndexes.get(index));
    if (!insertion) {
      struckWords.push(word);
    } else if (wordsByInsertion.has(insertion)) {
      wordsByInsertion.get(insertion).push(word);
    } else {
      wordsByInsertion.set(insertion, [word]);
      struckWords.push(...insertion.replacedWords);
    }
  });
  return {
    fragments: [...wordsByInsertion.values()].map(joinWords),
    struckValue: joinWords(struckWords),
  };
}

function traceList({ from, to }, laterItems) {
  const fragments = laterItems.filter((item) => to.includes(item) && !from.includes(item));
  return { fragments, struckValue: laterItems.filter((item) => !fragments.includes(item)) };
}

/**
 * Finds what `change`, a field's `{from, to}`, added and `laterValue` still holds. Returns those
 * `fragments` as text, and `struckValue`, which has what they replaced in their place.
 */
export function traceChange(change, laterValue) {
  const isUnchanged = isSameFieldValue(change.to, laterValue);
  let trace = { fragments: [], struckValue: laterValue };
  if (Array.isArray(laterValue)) {
    trace = traceList(change, laterValue);
  } else if (typeof laterValue === 'string') {
    trace = traceText(change, laterValue);
  } else if (isUnchanged && laterValue !== null) {
    trace.fragments = [String(laterValue)];
  }
  return isUnchanged ? { ...trace, struckValue: change.from } : trace;
}
