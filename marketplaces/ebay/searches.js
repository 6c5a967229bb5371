/** eBay truncates a longer `q` without a warning. */
export const MAX_QUERY_LENGTH = 100;

// eBay has no CRT category and accepts one category per request. In a query, a space means AND and
// "(a, b)" means OR. Categories that hold mostly parts get an AND, so that all pages fit one cycle.
export const US_SEARCHES = [
  // Video Monitors
  { categoryId: '21517', query: '(crt, pvm, bvm, trinitron, ikegami)' },
  // TVs
  { categoryId: '11071', query: '(crt, trinitron, wega, pvm, bvm)' },
  // Vintage Televisions
  { categoryId: '73374', query: '(crt, trinitron, wega, pvm, bvm, predicta, videosphere)' },
  // Monitors (computer)
  { categoryId: '80053', query: '(crt, trinitron, diamondtron, pvm, bvm)' },
  // Surveillance Monitors & Displays
  { categoryId: '48635', query: '(crt, trinitron, pvm)' },
  // Vintage Computers & Mainframes
  { categoryId: '162075', query: 'monitor (crt, commodore, amiga, apple, atari, ibm, tandy)' },
  // Vintage Parts & Accessories (computing)
  { categoryId: '175690', query: 'monitor (crt, commodore, amiga)' },
  // Other Vintage Computing
  { categoryId: '4193', query: 'monitor (crt, commodore, amiga)' },
  // Arcade Gaming: Replacement Parts
  { categoryId: '13718', query: 'monitor crt' },
  // Other Arcade Gaming
  { categoryId: '3945', query: 'monitor crt' },
];
