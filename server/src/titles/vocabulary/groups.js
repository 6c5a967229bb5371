/**
 * The meaning of each phrase group in the language files. `isNoun` also registers "-s" plurals.
 * `defaultType` applies only when no other term and no specialist brand gives a type.
 */
export const PHRASE_GROUPS = {
  tv: { role: 'display', type: 'tv', isNoun: true },
  // Has another meaning too, so it counts only beside a brand, a size or a CRT word.
  ambiguousTv: { role: 'display', type: 'tv', isEverydayWord: true },
  monitor: { role: 'display', isNoun: true },
  videoMonitor: { role: 'display', defaultType: 'broadcast', isNoun: true },
  terminal: { role: 'display', type: 'other', isNoun: true },
  eraTerminal: { role: 'display', type: 'other', isEra: true, isNoun: true },
  eraTv: { role: 'display', type: 'tv', isEra: true, isNoun: true },
  eraMonitor: { role: 'display', isEra: true, isNoun: true },
  eraVideoMonitor: { role: 'display', defaultType: 'broadcast', isEra: true, isNoun: true },
  crtTv: { role: 'display', type: 'tv', isCrt: true, isNoun: true },
  crtMonitor: { role: 'display', isCrt: true, isNoun: true },
  crt: { role: 'crt', isCrt: true, isNoun: true },
  // Before a display noun, both mean a CRT ("tube TV"). Elsewhere, only "tube" may mean a set.
  tube: { role: 'tube', isCrt: true },
  pictureTube: { role: 'accessory', isCrt: true, isNoun: true },
  // Suggests a CRT when the title names a display and nothing suggests a flat panel.
  era: { role: 'era', isEra: true },
  // Dates a TV, but not a monitor: LCDs are also sold as "color monitors".
  tvEra: { role: 'era' },
  // Sellers write these about whole sets, and rarely about accessories.
  gaming: { role: 'gaming' },

  broadcast: { role: 'qualifier', type: 'broadcast' },
  computer: { role: 'qualifier', type: 'computer' },
  arcade: { role: 'qualifier', type: 'arcade' },
  earlyComputer: { role: 'era', type: 'computer', isEra: true },
  professional: { role: 'qualifier', defaultType: 'broadcast' },

  flatPanel: { role: 'flatPanel', isNoun: true },
  // These two also occur in titles of CRTs, so they only cancel era evidence.
  flatPanelHint: { role: 'nonCrtHint' },
  otherDeviceHint: { role: 'nonCrtHint' },
  projection: { role: 'projection', isNoun: true },

  wanted: { role: 'wanted' },
  // These three count only as the first term of a title.
  wantedPrefix: { role: 'wantedPrefix' },
  offerPrefix: { role: 'offerPrefix' },
  salePrefix: { role: 'salePrefix' },

  // The item for sale, unless it closely follows "<set> with".
  merchandise: { role: 'merchandise', isNoun: true },
  // The item for sale, unless the title says that it comes with a set.
  equipment: { role: 'equipment', isNoun: true },
  part: { role: 'part', isNoun: true },
  // Like a part, but never a keyword in the title of a set.
  literature: { role: 'literature', isNoun: true },
  // Like a part, but sellers also list it after a set without a connecting word.
  accessory: { role: 'accessory', isNoun: true },
  spareMarker: { role: 'spareMarker' },

  with: { role: 'with' },
  and: { role: 'and' },
  without: { role: 'without' },
  for: { role: 'for' },
  // Introduces what a set is good for. Unlike "for", it may also precede the set.
  purpose: { role: 'purpose' },
  includedSuffix: { role: 'includedSuffix' },
  condition: { role: 'condition' },
  // Nobody advertises a broken spare part, so a defective part belongs to the set on offer.
  defect: { role: 'defect' },
  material: { role: 'material' },
  comparisonPrefix: { role: 'comparisonPrefix' },
  comparisonSuffix: { role: 'comparisonSuffix' },
  modelLabel: { role: 'modelLabel' },
  // The number after one of these is a seller's, a serial or a part number, and never a model's.
  otherLabel: { role: 'otherLabel' },
  // The number before one of these is a measurement: "PVM 600 TVL".
  unit: { role: 'descriptor', isUnit: true },
  broadcastUnit: { role: 'qualifier', type: 'broadcast', isUnit: true },
  article: { role: 'article' },
  // Known and neutral. A longer phrase here masks a misleading word ("cable ready").
  descriptor: { role: 'descriptor' },
};
