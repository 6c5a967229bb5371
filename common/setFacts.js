import { getCurrentStatus, hasLapsed } from './lifecycle.js';

// What a collector asks first about a set, worded once for the app and the share page.

export const SCAN_TYPE_LABELS = {
  '15khz': { shortLabel: '240p', label: 'Shows 240p' },
  multiformat: { shortLabel: '240p+', label: 'Shows 240p and higher' },
  upscaling: { shortLabel: 'Upscales', label: 'Upscales 240p' },
  '31khz': { shortLabel: '31 kHz', label: '31 kHz and up, no 240p' },
};

export const CONDITION_LABELS = {
  working: 'Working',
  untested: 'Untested',
  for_parts: 'For parts',
};

// Best picture first.
const RANKED_INPUTS = ['rgb', 'scart', 'component', 'vga', 's-video', 'composite', 'rf'];

function getInputRank(input) {
  const rank = RANKED_INPUTS.indexOf(input.toLowerCase());
  return rank === -1 ? RANKED_INPUTS.length : rank;
}

/** Returns the inputs of `set`, best picture first. */
export function listInputs({ inputs }) {
  return [...(inputs ?? [])].sort((first, second) => getInputRank(first) - getInputRank(second));
}

export function formatScreenSize(screenSizeIn) {
  return screenSizeIn ? `${screenSizeIn}″` : null;
}

/** Returns a line such as "27″ · 240p · Component", which is empty when nothing is known. */
export function formatFactsLine(set) {
  return [
    formatScreenSize(set.screenSizeIn),
    SCAN_TYPE_LABELS[set.scanType]?.shortLabel,
    listInputs(set)[0],
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns why `set` is not on offer, in a word or two, or null while it is live. */
export function getEndedLabel(set, now) {
  if (hasLapsed(set, now)) {
    return 'Lapsed';
  }
  const labels = {
    active: set.isSuspended ? 'Not checked' : null,
    ended: set.source === 'community' ? 'Gone' : 'Ended',
    sold: 'Sold',
  };
  return labels[getCurrentStatus(set, now)] ?? null;
}
