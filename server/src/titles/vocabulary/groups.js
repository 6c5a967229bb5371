/** The meaning of each phrase group in the language files. `isNoun` also registers "-s" plurals. */
export const PHRASE_GROUPS = {
  tv: { role: 'display', type: 'tv', isNoun: true },
  monitor: { role: 'display', isNoun: true },
  crtTv: { role: 'display', type: 'tv', isCrt: true, isNoun: true },
  crtMonitor: { role: 'display', isCrt: true, isNoun: true },
  crt: { role: 'crt', isCrt: true, isNoun: true },
  // A CRT before a display noun ("tube TV"), and usually a spare part after one ("TV tube").
  tube: { role: 'tube', isCrt: true },
  // Suggests a CRT when the title names a display and nothing suggests a flat panel.
  era: { role: 'era' },
  // Sellers write these about whole sets, and rarely about accessories.
  gaming: { role: 'gaming' },

  broadcast: { role: 'qualifier', type: 'broadcast' },
  computer: { role: 'qualifier', type: 'computer' },
  arcade: { role: 'qualifier', type: 'arcade' },
  earlyComputer: { role: 'era', type: 'computer' },

  flatPanel: { role: 'flatPanel', isNoun: true },
  // Also true of some CRTs, so it only cancels era evidence.
  flatPanelHint: { role: 'flatPanelHint' },
  projection: { role: 'projection', isNoun: true },

  wanted: { role: 'wanted' },
  // These two count only as the first term of a title.
  wantedPrefix: { role: 'wantedPrefix' },
  offerPrefix: { role: 'offerPrefix' },

  // Never sold together with a set.
  merchandise: { role: 'merchandise', isNoun: true },
  // The item for sale, unless the title says that it comes with a set.
  equipment: { role: 'equipment', isNoun: true },
  part: { role: 'part', isNoun: true },
  // Like a part, but sellers also list it after a set without a connecting word.
  accessory: { role: 'accessory', isNoun: true },
  spareMarker: { role: 'spareMarker' },

  with: { role: 'with' },
  and: { role: 'and' },
  without: { role: 'without' },
  for: { role: 'for' },
  includedSuffix: { role: 'includedSuffix' },
  condition: { role: 'condition' },
  // Nobody advertises a broken spare part, so a defective part belongs to the set on offer.
  defect: { role: 'defect' },
  material: { role: 'material' },
  comparisonPrefix: { role: 'comparisonPrefix' },
  comparisonSuffix: { role: 'comparisonSuffix' },
  article: { role: 'article' },
  // Known and neutral. A longer phrase here masks a misleading word ("cable ready").
  descriptor: { role: 'descriptor' },
};
