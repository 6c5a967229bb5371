/** Numbers that spell out their technology, such as "LCD1970NX". */
export const FLAT_PANEL_NUMBER_PATTERN = /lcd|tft|^led\d/;

/** Part numbers of remote controls, option cards, stands and semiconductors. */
export const PART_NUMBER_PATTERN =
  /^(rm[a-z]{0,2}\d{3}|eur\d{5}|bkm\d{2}|ifc\d\d|mb5\d\d|(su|ty|rkc)\d\d[a-z]|2s[a-dk]\d{3}|(cxa|tda)\d{4})/;

/** Makers' numbers for boards and other spares, with their hyphens. */
export const SPARE_NUMBER_PATTERNS = [
  /^[a1-9x]-\d{3,4}-\d{3}(-?[a-z]|-\d{1,2})?$/, // Sony
  /^a-?1\d{6}-?[a-z]$/, // Sony, as parts dealers write it
  /^(tnp[a-z\d]{0,3}\d{3}|txn[a-z]+\d|tlf\d{5})/, // Panasonic
  /^(aa|bh|bn)\d\d-?\d{5}/, // Samsung
  /^(duntk|rtrnf)/, // Sharp
  /^(s[a-z]{2}-\d{4}a|fx-\d{4}[a-z]|qqh\d{4})/, // JVC
  /^(68[07]1[a-z]{2}|6174[a-z]|eb[rtu]\d{8})/, // LG
  /^9-\d{3,4}(-\d\d)?[a-z]?$/, // Zenith
  /^(31[0-3]\d|4822)-\d{3}-\d{4,5}/, // Philips
  /^(661|820)-\d{4}/, // Apple
];

/** Type numbers of bare picture tubes ("A51EAL55", "21FJP22") and valves ("PL504", "6SN7GT"). */
export const TUBE_NUMBER_PATTERN =
  /^([amw]\d\d[a-z]{3}\d\d|\d{1,2}[a-z]{1,4}p([147]|22|31)a?$|(p[ly]|[ep]c[cfl])\d{2,3}$|(6|12)[a-z]{1,2}\d(gt[ab]?|a)$)/;

/** Makers' order numbers of whole monitors, which labels show more prominently than the model. */
export const ORDER_NUMBER_PATTERNS = new Map([
  ['Compaq', /^PE-?\d{4}|^\d{6}-/],
  ['Dell', /^([A-Z]{2}[- ])?0?[A-Z\d]{2}\d{3}\b|^0?(\d\d[A-Z]{3}|\d{4}[A-Z]|\d{3}[A-Z]{2})$/],
  ['HP', /^[A-Z]{2}\d{3}(AA?)?\b|^[DP]\d{4}[AW]\b|^\d{6}-/],
  ['IBM', /^\d\d[A-Z]\d{4}$/],
  ['Optiquest', /^VCDTS/],
  ['Sun', /^X\d{3,4}A$/],
  ['ViewSonic', /^VCDTS|^VS\d{5}/],
]);

/**
 * The name keys that a CRT can have outside its brand's schemes. These brands made many other
 * products, so any other number is a recorder's, a computer's, a part's or a seller's.
 */
export const UNLISTED_NUMBER_PATTERNS = new Map([
  ['Apple', /^(m[2-7]\d{3}$|applevision|colorsync|multiplescan)/],
  ['Citizen', /^(?!(dd|m|p|st)\d{3})/],
  ['Compaq', /^(\d{3}[a-z]{0,2}$|1\d{3}$|[psv]\d{2,4}[a-z]?$|qvision)/],
  ['Dell', /^(\d{3}[a-z]$|15\d\d$|[dmp][12]\d{3}[a-z]{0,3}$|d8\d\d|vs?1\d|es1|gpd|ultrascan)/],
  ['eMachines', /^(eview|\d{3}[a-z])/],
  ['HP', /^([ad]\d{4}[a-d]?$|[psv]\d{2,4}$|[mv]x\d)/],
  ['JVC', /^(3\d{3}|c[a-z]?\d|tv\d|vm|gm[a-z]?\d{4}|p100|\d[a-z]\d{3})/],
  ['Panasonic', /^(ag5|an\d|bt|c\d|ct|dt|pc\d|pv[cmq]|t[chrx]|wv[bc]?[km]?\d)/],
  ['Pioneer', /^(?!(sd|pro|sx|tvx)\d)/],
  ['RCA', /^(?!(vr|v[a-z]t|w[orv]|rcu|crk|drc|s[fgj]t|rp|tk)\d)/],
  ['Sony', /^(tv\d|[4-9]\d{3}[uw]{1,2}$|fdt|ddm|ktx|ckv|evm|evdt|kv)/],
  ['Tektronix', /^(6[3-9]\d|4[01]\d\d)/],
  ['Toshiba', /^(?!(sd[a-z]?|svf?|st|w|m|dvr)\d{3})/],
]);

/** These brands' numbers have letters, so bare digits are a part: "Zenith 1490" is a ZCM-1490. */
export const LETTERED_NUMBER_BRANDS = new Set(
  `Apex Daewoo Emerson GE Hitachi Ikegami LG Magnavox Mitsubishi NEC Orion Philips RCA Samsung
  Sanyo Seiko Sharp Sylvania Toshiba ViewSonic Zenith`.split(/\s+/),
);

/** These brands add a color or a market after a number's last letters: "TM-1700PN-K". */
export const VARIANT_CODE_BRANDS = new Set('Commodore JVC LG Mitsubishi NEC Panasonic'.split(' '));

/** Name keys of what titles mention beside a set. */
export const NON_MODEL_CODE_PATTERN = new RegExp(
  `^(${[
    /c(16|128)|a(500|600|1200)|vic20|msx2|pc[89]8|x68000|[2-4]86([sd]x\d{0,3})?|3do/, // Computers
    /tco\d\d|mpr2|hd15|13w3|drc(50|100)|p31|sr[1-3]000/, // Standards, features and lines
    /(ctc|cuc|kcs|icc)\d+[a-z]{0,2}|q2[1-5]00|e3000/, // Chassis
    /ecc\d+s?|el[38]4|gz3\d|[56][a-z]{1,2}\d(g[abty]?|wg?[abt]?)/, // Valves
  ]
    .map((pattern) => pattern.source)
    .join('|')})$`,
);

/** Years too late to suggest a CRT, which therefore have the role of a code. */
export const RECENT_YEAR_PATTERN = /^20[0-2]\d$/;

/**
 * Words and abbreviations that are no part of a number beside them. They are not descriptors,
 * because they say nothing of a set and must still count as unknown words.
 */
export const SHORT_WORDS = new Set(
  `bj cd diy era fd fix fst fun gem got had hi hot hq hr jp low mfd mfg mid mod mts now np off
  osd out own per pic pip plz rev see tag tan tel ten too um use uvp vhb via wow yes yuv
  ja le lo mi ni od si va ya jan feb mar apr may jun jul aug sep oct nov`.split(/\s+/),
);

/** Vocabulary words that also end model numbers: "TX-D1733-SW", "AppleVision 850 AV". */
export const SUFFIX_WORDS = new Set('av be de en eu ex fs sw uk us'.split(' '));

/** The number before one of these stands for several models. */
export const SERIES_WORDS = new Set(['series', 'serie', 'reihe', 'baureihe']);

/** A number with the next word joined to it: "KV-27S46TV", "AT130213INCH". */
export const JOINED_WORD_PATTERN = /(CRT|INCH|ZOLL|NTSC|WEGA|\d[A-Z]+\d+[A-Z]?TV)$/;

/** Unknown words that usually name a part. They withhold the link, and do not reject the title. */
export const POSSIBLE_PART_PATTERN = new RegExp(
  [
    /^(panel|block|drawer|delay|crystal|ears?|frame|glass|slides?|keys?|furniture|matches|matching)$/,
    /^(dustcover|raincover|portabrace|brace|beolink|decoder|interface|expansion|option|bleeder)$/,
    /^(maske|schublade|bedienfeld|unterbau|untersatz|frontal|marco|embellecedor)$/,
    /(teil|winkel|schienen?|baustein|schacht|spannung|diode|zeilentransistor|ersatzrohre)$/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
);

/** Values with a unit that ends no model number: "15khz", "480i", "120v". */
export const UNIT_VALUE_PATTERN =
  /^([\d.]+([kmg]?hz|hertz|vac|vdc|volts?|watts?|lbs|kg|oz|tvl|lines?|hrs|hours|pcs|pk|pin|bit|yrs?|obo|eur|euros?|usd)|(240|288|480|576|720|1080)[ip]|(1[12]|2[234])0v|4x3|16x9)$/;

/** Other measurements, counts and standards. Unlike those above, they may end a model number. */
export const MEASUREMENT_PATTERN =
  /^([\d.]+(v|w|lb|mm|m|ft|h|hr|pc|ch|ct|k|x|st|nd|rd|th|er|iger|ziger|pul|plg|dp|vis|ni)|(19|20)?\d0s|[a-z]*[\d.]+x[\dx.]+|(x|qty|lot|no|rs|ps|mp|db|win|mk|sn|sku|pal|ntsc|bj|nr|ref|inv|mfg)\d+|[ad]c\d+v)$/;
