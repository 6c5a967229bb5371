// Most makers of PC monitors start a number with the last digit of the size.
const SIZES_BY_FIRST_DIGIT = { 5: 15, 7: 17, 9: 19 };
// Numbers in the 800s were given to tubes of 20, 21 and 22 inches.
const VIEWSONIC_SIZES = { ...SIZES_BY_FIRST_DIGIT, 79: 19 };

const VGA_MONITOR = { type: 'computer', scanType: '31khz', sizes: SIZES_BY_FIRST_DIGIT };
const AMSTRAD_MONITOR = {
  type: 'computer',
  scanType: '15khz',
  sizes: { ctm: 14, gt: 12 },
  patterns: [/^(?<size>ctm)6\d\d$/, /^(?<size>gt)6\d$/],
};
const EIZO_MONITOR = {
  type: 'computer',
  scanType: '31khz',
  isShared: true,
  patterns: [/^[ft][3-9]\d{1,2}[a-z]{0,2}$/],
};

export const COMPUTER_SCHEMES = {
  Acer: [
    { nonCrt: 'nonCrtHint', patterns: [/^al(1[579]|2[0-6])[0-5]\d/] },
    {
      ...VGA_MONITOR,
      namePrefix: 'AcerView ',
      sizes: { 3: 14, ...SIZES_BY_FIRST_DIGIT },
      patterns: [/^acerview(?<number>(?<size>[3579])\d[a-z]{0,2})$/],
    },
  ],
  Amdek: [{ type: 'computer', patterns: [/^(?<prefix>video|color)[3-7][0-2]\da?$/] }],
  Amstrad: [AMSTRAD_MONITOR],
  AOC: [{ nonCrt: 'nonCrtHint', patterns: [/^lm[5-9]\d\d/] }],
  Apple: [
    {
      nonCrt: 'flatPanel',
      patterns: [/^(m(2454|4551|5662|761[23]|7649|8149|8536|8893)|a1\d{3})$/],
    },
    {
      type: 'computer',
      isShared: true,
      patterns: [/^(a9m\d{4}|g090[hs])$/, /^m(0[34]|1\d)\d\d$/],
    },
    { type: 'computer', isShared: true, isExclusive: true, patterns: [/^a[23]m\d{4}$/] },
  ],
  Atari: [
    { type: 'computer', scanType: '15khz', patterns: [/^sc(?<size>1[24])\d\d$/] },
    { type: 'computer', patterns: [/^sm(?<size>1[249])\d$/] },
  ],
  BenQ: [{ nonCrt: 'nonCrtHint', patterns: [/^fp\d\d/] }],
  Commodore: [
    {
      type: 'computer',
      scanType: '15khz',
      isExclusive: true,
      patterns: [/^(?<prefix>1084s)[dp]\d?$/, /^1084s$/],
    },
    {
      type: 'computer',
      scanType: '15khz',
      patterns: [
        /^(?<prefix>108[45]s?)[dp]\d?$/,
        /^(108[0-5]|170[12]|180[12]|190[12])[a-z]{0,2}\d?$/,
        /^(?<prefix>cm)141$/,
      ],
    },
    { type: 'computer', patterns: [/^19(30|35|40|42|50|60)[a-z]{0,2}\d?$/] },
  ],
  Compaq: [
    {
      ...VGA_MONITOR,
      isShared: true,
      patterns: [
        /^(mv|fs|cv)(?<size>\d)\d{2,3}$/,
        /^[psv](?<size>[1579])\d{1,2}$/,
        /^(?<size>[57])5[045]0$/,
      ],
    },
  ],
  CTX: [
    { ...VGA_MONITOR, isShared: true, patterns: [/^(vl|pr|pl|ex)(?<size>\d)\d{0,3}[a-z]{0,2}$/] },
  ],
  DEC: [
    { type: 'computer', patterns: [/^vr[23]\d\d[a-z]?$/] },
    { type: 'other', patterns: [/^vt(52|[1-5][0-4]\d)$/] },
  ],
  Dell: [
    {
      nonCrt: 'flatPanel',
      patterns: [/^e?\d{3,4}w?fp/, /^[epsu]\d{4}[hdqw]/, /^[ep]1[79]0s/, /^w\d{4}/],
    },
    {
      ...VGA_MONITOR,
      isShared: true,
      sizes: { ...SIZES_BY_FIRST_DIGIT, 11: 21, 12: 22 },
      patterns: [
        /^[mp](?<size>[579])\d\d[a-z]{0,2}$/,
        /^p(?<size>1[12])[13]0$/,
        /^e(?<size>[57])[57]\d[a-z]{0,2}$/,
        /^d\d{3,4}[ht][a-z]{0,2}$/,
      ],
    },
  ],
  Eizo: [EIZO_MONITOR],
  eMachines: [
    {
      type: 'computer',
      scanType: '31khz',
      namePrefix: 'eView ',
      patterns: [/^eview(?<number>(?<size>1[57])[a-z]\d?)$/],
    },
  ],
  Gateway: [
    { nonCrt: 'nonCrtHint', patterns: [/^fpd\d/] },
    { ...VGA_MONITOR, isShared: true, patterns: [/^(ev|vx)(?<size>\d)\d{2,3}[a-z]?$/] },
  ],
  HP: [
    { nonCrt: 'nonCrtHint', patterns: [/^[a-z]{0,2}19[0-5]\d/] },
    {
      ...VGA_MONITOR,
      isShared: true,
      patterns: [
        /^(mx|[mpv])(?<size>[579])\d{1,2}[a-z]?$/,
        /^s?(?<size>[579])5[045]0[a-z]?$/,
        /^p1(1[123]|23)0$/,
        /^d[28][89]\d\d[a-z]?$/,
      ],
    },
  ],
  IBM: [
    { nonCrt: 'nonCrtHint', patterns: [/^(951[2-49]|66(3[67]|5[678])|673[46])$/] },
    { type: 'computer', patterns: [/^515[134]$/] },
    { ...VGA_MONITOR, patterns: [/^85(03|1[1-8])$/] },
    {
      ...VGA_MONITOR,
      isShared: true,
      patterns: [/^[egp](?<size>\d)\d$/, /^[egp]2\d\d$/, /^(63[12]|65[45]|95[12])\d$/],
    },
  ],
  Iiyama: [
    {
      ...VGA_MONITOR,
      namePrefix: 'Vision Master Pro ',
      patterns: [/^visionmasterpro(?<number>\d{2,4})$/],
    },
    {
      ...VGA_MONITOR,
      namePrefix: 'Vision Master ',
      patterns: [/^visionmaster(?<number>\d{2,4})$/],
    },
    {
      ...VGA_MONITOR,
      isShared: true,
      patterns: [/^(m[ft]\d{3,4}|(hm|ls|[as])(?<size>[1-9])0\d)[a-z]{0,3}$/],
    },
  ],
  KDS: [{ ...VGA_MONITOR, isShared: true, patterns: [/^(?<prefix>vs|xf|av)(?<size>\d)/] }],
  Nanao: [
    {
      type: 'arcade',
      patterns: [
        /^(?<prefix>ms[89])(?<size>1[89]|2[0569])/,
        /^(?<prefix>ms)(?<size>29)3\d/,
        /^ms\d/,
      ],
    },
    EIZO_MONITOR,
    { type: 'computer', isShared: true, isSeries: true, patterns: [/^(fx?|t)2$/] },
    { type: 'computer', isShared: true, patterns: [/^(?<prefix>(fx?|t)2)(?<size>1[57]|2[01])/] },
    {
      type: 'computer',
      isShared: true,
      patterns: [/^([eft]x?\d{1,3}[a-z]{0,2}|9\d{3}[a-z]?)$/],
    },
    {
      type: 'computer',
      isShared: true,
      namePrefix: 'FlexScan ',
      patterns: [/^(flexscan)?(?<number>\d\d[ft])$/],
    },
  ],
  NeXT: [{ type: 'computer', patterns: [/^n400[0-6][ab]?$/] }],
  Nokia: [
    {
      ...VGA_MONITOR,
      isShared: true,
      sizes: { 5: 21, 6: 19, 7: 17, 9: 15 },
      patterns: [/^44(?<size>[5-9])[a-z]+$/],
    },
  ],
  Optiquest: [
    { ...VGA_MONITOR, isShared: true, patterns: [/^[qvz](?<size>\d)7?\d$/, /^[qvz]1[01]\d$/] },
  ],
  Schneider: [{ ...AMSTRAD_MONITOR, isShared: true }],
  Tandy: [{ type: 'computer', patterns: [/^(?<prefix>cm|vm|egm|vgm)\d{1,3}$/] }],
  ViewSonic: [
    { nonCrt: 'flatPanel', patterns: [/^(v[aegptx]|n|td|xg)\d{3}/] },
    {
      ...VGA_MONITOR,
      sizes: VIEWSONIC_SIZES,
      patterns: [/^(pf|gs|[aegp])(?<size>79|\d)\d{1,2}[a-z]{0,2}\+?$/],
    },
    {
      ...VGA_MONITOR,
      isShared: true,
      sizes: VIEWSONIC_SIZES,
      patterns: [/^(ea|g[aft]|mb?|p[st])(?<size>79|\d)\d{1,2}$/],
    },
    {
      type: 'computer',
      scanType: '31khz',
      isShared: true,
      patterns: [/^(?<size>1[457]|2[01])(es?|g[as]?|ps)$/],
    },
  ],
};
