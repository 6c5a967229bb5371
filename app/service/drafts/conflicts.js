import { MAX_BODY_LENGTH } from '@scanline-scout/common/limits.js';
import { CURRENCY_FIELDS } from './draftChanges.js';

const NOTE_FIELDS = ['notes', 'repairNotes'];

function joinNotes({ fields, refusal }, name) {
  return `${refusal.conflicts[name]}\n\n${fields[name]}`;
}

export function canKeepBoth(draft, name) {
  const hasBothTexts = Boolean(draft.fields[name] && draft.refusal.conflicts[name]);
  return (
    NOTE_FIELDS.includes(name) && hasBothTexts && joinNotes(draft, name).length <= MAX_BODY_LENGTH
  );
}

/** `choices` has 'own', 'saved' or 'both' for each field in which the refused `draft` conflicts. */
export function resolveConflicts(draft, { photos: photosChoice, ...choices }) {
  const savedValues = { ...draft.original, ...draft.refusal.conflicts };
  const fields = { ...draft.fields };
  for (const [name, choice] of Object.entries(choices)) {
    if (choice === 'both') {
      fields[name] = joinNotes(draft, name);
    } else if (choice === 'saved') {
      for (const savedName of [name, CURRENCY_FIELDS[name]].filter(Boolean)) {
        fields[savedName] = savedValues[savedName];
      }
    }
  }
  const photos =
    photosChoice === 'saved' ? savedValues.photos.map((key) => ({ key })) : draft.photos;
  return { ...draft, fields, photos };
}
