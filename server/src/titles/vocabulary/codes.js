/** Numbers that spell out their technology, such as "LCD1970NX". */
export const FLAT_PANEL_NUMBER_PATTERN = /lcd|tft|^led\d/;

/** Part numbers of remote controls, option cards and stands. */
export const PART_NUMBER_PATTERN =
  /^(rm[a-z]{0,2}\d{3}|eur\d{5}|bkm\d{2}|ifc\d\d|mb5\d\d|su\d\d[a-z])/;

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
  ['Compaq', /^PE-?\d{4}/],
  ['Dell', /^([A-Z]{2}-)?0?[A-Z\d]{2}\d{3}\b|^0?\d\d[A-Z]{3}$/],
  ['HP', /^[A-Z]{2}\d{3}AA?$/],
  ['ViewSonic', /^VCDTS/],
]);

/** Values with a unit that ends no model number: "15khz", "480i", "120v". */
export const UNIT_VALUE_PATTERN =
  /^([\d.]+([kmg]?hz|hertz|vac|vdc|volts?|watts?|lbs|kg|oz|tvl|lines?|hrs|hours|pcs|pk|pin|bit|yrs?|obo|eur|euros?|usd)|(240|288|480|576|720|1080)[ip]|(1[12]|2[234])0v|4x3|16x9)$/;

/** Other measurements, counts and standards. Unlike those above, they may end a model number. */
export const MEASUREMENT_PATTERN =
  /^([\d.]+(v|w|lb|mm|m|ft|h|hr|pc|ch|ct|k|x|st|nd|rd|th|er)|(19|20)?\d0s|[a-z]*[\d.]+x[\dx.]+|(x|qty|lot|no|rs|ps|mp|db|win|mk|sn|sku|pal|ntsc)\d+|[ad]c\d+v)$/;
