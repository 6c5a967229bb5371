/** eBay truncates a longer `q` without a warning. */
export const MAX_QUERY_LENGTH = 100;

/** In a query, "(a,b)" means OR. */
function buildAnyWordQuery(words) {
  return `(${words.replaceAll(' ', ',')})`;
}

// eBay has no CRT category and accepts one category per request. Each search costs a request in
// every cycle, and each 200 matches one in every sweep. So where flat panels fill a category, the
// words are those that mostly CRTs have, and Samsung, LG and Dell are not asked for by name.
const WORDS_BY_CATEGORY = [
  // Video Monitors
  ['21517', 'crt pvm bvm trinitron tube color retro vintage ikegami jvc panasonic barco conrac'],
  // TVs
  [
    '11071',
    'crt trinitron wega pvm bvm tube cathode vcr vhs retro vintage tau slimfit analog watchman color',
  ],
  [
    '11071',
    'panasonic toshiba jvc sharp sanyo zenith magnavox sylvania emerson apex daewoo orion funai kv',
  ],
  // Monitors (computer)
  [
    '80053',
    'crt trinitron diamondtron pvm bvm gdm cpd tube retro vintage monochrome cga ega multiscan',
  ],
  ['80053', 'multisync mitsubishi commodore amiga atari tandy ikegami jvc magnavox zenith nokia'],
  // Surveillance Monitors & Displays
  ['48635', 'crt trinitron pvm ssm tube retro vintage ikegami jvc panasonic sanyo'],
  // Vintage Computers & Mainframes
  ['162075', 'monitor crt'],
  // Vintage Parts & Accessories (computing)
  ['175690', 'monitor crt'],
  // Other Vintage Computing
  ['4193', 'monitor crt'],
  // Arcade Gaming: Replacement Parts
  ['13718', 'monitor crt'],
  // Other Arcade Gaming
  ['3945', 'monitor crt'],
];

export const US_SEARCHES = [
  // Vintage Televisions
  { categoryId: '73374', query: '' },
  ...WORDS_BY_CATEGORY.map(([categoryId, words]) => ({
    categoryId,
    query: buildAnyWordQuery(words),
  })),
];
