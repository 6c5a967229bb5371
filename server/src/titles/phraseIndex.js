import { foldText } from '@scanline-scout/common/text.js';
import { KNOWN_BRANDS } from './brands.js';
import { tokenizeTitle } from './tokenizeTitle.js';
import { PRODUCT_LINES } from './vocabulary/brands.js';
import { ENGLISH_PHRASES } from './vocabulary/english.js';
import { GERMAN_COMPOUND_HEADS, GERMAN_PHRASES } from './vocabulary/german.js';
import { PHRASE_GROUPS } from './vocabulary/groups.js';
import { OTHER_LANGUAGE_PHRASES } from './vocabulary/otherLanguages.js';
import { SPANISH_PHRASES } from './vocabulary/spanish.js';

const UMLAUT_DIGRAPHS = { ä: 'ae', ö: 'oe', ü: 'ue' };
const MIN_COMPOUND_LENGTH = 8;

function splitList(list) {
  return list.split(',').map((phrase) => phrase.trim());
}

function listEntries(phrasesByGroup) {
  return Object.entries(phrasesByGroup).flatMap(([group, list]) =>
    splitList(list).map((phrase) => ({ phrase, meaning: PHRASE_GROUPS[group] })),
  );
}

function listSpellings(phrase) {
  return [phrase, phrase.replace(/[äöü]/g, (umlaut) => UMLAUT_DIGRAPHS[umlaut])];
}

function createBrandEntry(phrase, { name, isEra, makesComputers }) {
  return { phrase, meaning: { role: 'brand', brand: name, isEra, makesComputers } };
}

const LANGUAGE_ENTRIES = [
  ENGLISH_PHRASES,
  GERMAN_PHRASES,
  SPANISH_PHRASES,
  OTHER_LANGUAGE_PHRASES,
].flatMap(listEntries);

// The first entry for a phrase wins, so generated plurals come last.
const VOCABULARY_ENTRIES = [
  ...LANGUAGE_ENTRIES,
  ...KNOWN_BRANDS.flatMap((brand) =>
    brand.spellings.map((spelling) => createBrandEntry(spelling, brand)),
  ),
  ...PRODUCT_LINES.flatMap(({ names, ...meaning }) =>
    splitList(names).map((phrase) => ({ phrase, meaning: { role: 'productLine', ...meaning } })),
  ),
  ...LANGUAGE_ENTRIES.filter(({ meaning }) => meaning.isNoun).map(({ phrase, meaning }) => ({
    phrase: `${phrase}s`,
    meaning,
  })),
];

const MEANINGS_BY_COMPOUND_HEAD = new Map(
  listEntries(GERMAN_COMPOUND_HEADS).flatMap(({ phrase, meaning }) =>
    listSpellings(phrase).map((spelling) => [foldText(spelling), meaning]),
  ),
);
const COMPOUND_HEAD_PATTERN = new RegExp(`(${[...MEANINGS_BY_COMPOUND_HEAD.keys()].join('|')})$`);

function createNode() {
  return { match: null, children: new Map() };
}

function insertPhrase(root, phrase, meaning) {
  const words = tokenizeTitle(phrase).map((token) => token.text);
  let node = root;
  for (const word of words) {
    if (!node.children.has(word)) {
      node.children.set(word, createNode());
    }
    node = node.children.get(word);
  }
  node.match ??= {
    meaning,
    tokenCount: words.length,
    text: words.join(''),
  };
}

/** Builds a word trie of the vocabulary. `catalogBrands` add to it and never redefine a phrase. */
export function createPhraseIndex(catalogBrands) {
  const root = createNode();
  const catalogEntries = catalogBrands.map((name) => createBrandEntry(name, { name }));
  for (const { phrase, meaning } of [...VOCABULARY_ENTRIES, ...catalogEntries]) {
    for (const spelling of new Set(listSpellings(phrase))) {
      insertPhrase(root, spelling, meaning);
    }
  }
  return root;
}

/** Returns `{meaning, tokenCount, text}` for the longest phrase at `startIndex`, or null. */
export function findPhrase(phraseIndex, tokens, startIndex) {
  let match = null;
  let node = phraseIndex.children.get(tokens[startIndex].text);
  for (let tokenCount = 1; node !== undefined; tokenCount += 1) {
    match = node.match ?? match;
    const nextIndex = startIndex + tokenCount;
    // A phrase does not span punctuation: "TV, show quality" is no TV show.
    if (nextIndex === tokens.length || tokens[nextIndex].isClauseStart) {
      break;
    }
    node = node.children.get(tokens[nextIndex].text);
  }
  return match;
}

/** Returns the meaning of a German compound noun's last element, or undefined. */
export function findCompoundMeaning(word) {
  return word.length < MIN_COMPOUND_LENGTH
    ? undefined
    : MEANINGS_BY_COMPOUND_HEAD.get(COMPOUND_HEAD_PATTERN.exec(word)?.[0]);
}
