/** Japanese makers, other than Sony, that built several types of set. */
export const JAPANESE_SCHEMES = {
  JVC: [
    {
      nonCrt: 'flatPanel',
      patterns: [
        /^(lt|lm|pd|em|jlc|jle|dtx)\d\d/,
        /^dt[a-z]\d{1,2}[lg]\d/,
        /^(tm|gd|gm[a-z]?)\d\dl\d/,
      ],
    },
    { nonCrt: 'projection', patterns: [/^(av|hd)[4-7]\d/] },
    { type: 'broadcast', isSeries: true, patterns: [/^(?<prefix>tm)[ah]?(?<size>1\d|2[01])$/] },
    {
      type: 'broadcast',
      scanType: '15khz',
      isExclusive: true,
      patterns: [/^(?<prefix>dt)v(?<size>10)0c/],
    },
    {
      type: 'broadcast',
      scanType: 'multiformat',
      isExclusive: true,
      patterns: [/^(?<prefix>dt)v(?<size>1[79])\d{1,2}c/],
    },
    {
      type: 'broadcast',
      scanType: 'multiformat',
      patterns: [/^(?<prefix>dt)v(?<size>1[79]|20)\d/],
    },
    {
      type: 'broadcast',
      scanType: '15khz',
      isExclusive: true,
      patterns: [
        /^(?<prefix>[tb]m)h(?<size>1[3-9]|20)\d/,
        /^(?<prefix>tm)a(?<size>9|1[0347]|21)\d?[a-z]/,
        /^(?<prefix>[tb]m)(?<size>1[0457]|2[01])\d\d(p[ns]|su)/,
      ],
    },
    {
      type: 'broadcast',
      scanType: '15khz',
      patterns: [/^(?<prefix>[tb]m)[ar]?(?<size>9|1[03-79]|2[01])[\da-z]/],
    },
    {
      type: 'broadcast',
      patterns: [
        /^(?<prefix>tm)[a-z]?\d\d/,
        /^(?<prefix>dt)v(?<size>10)\d/,
        /^(?<prefix>vm)r(?<size>1[459])\d/,
      ],
    },
    { type: 'tv', isSeries: true, patterns: [/^(?<prefix>av)(?<size>[1-3]\d)[a-z]?$/] },
    { type: 'tv', isSeries: true, isShared: true, patterns: [/^d[1-8]0\d$/] },
    {
      type: 'tv',
      scanType: 'upscaling',
      isExclusive: true,
      patterns: [/^(?<prefix>av)(?<size>34)wp\d\d/],
    },
    {
      type: 'tv',
      scanType: '15khz',
      isExclusive: true,
      patterns: [/^(?<prefix>av)(?<size>14|2[047]|3[26])(d|f(?!577))\d{3}/],
    },
    // The letter does not tell: the AV-32S575 upscales, the AV-30W475 does not, and the F577 lacks 240p.
    {
      type: 'tv',
      isExclusive: true,
      patterns: [
        /^(?<prefix>av)(?<size>14|2[047]|3[26])[fs]\d{3}/,
        /^(?<prefix>av)(?<size>3[04])wp?\d\d/,
        /^(?<prefix>av)(?<size>3[26])p90/,
      ],
    },
    {
      type: 'tv',
      scanType: '15khz',
      patterns: [
        /^(?<prefix>av)[a-z]?(?<size>1[34]|2[01])/,
        /^(?<prefix>av)(?<size>27|3[26])\d{3}/,
        /^(?<prefix>c)(?<size>1[349]|2[01])(\d{2,3}[a-z]{0,2}$|[a-z]{1,2}\d)/,
      ],
    },
    {
      type: 'tv',
      patterns: [/^(?<prefix>av)[a-z]?(?<size>[1-3]\d)/, /^(?<prefix>c)\d{4,5}[a-z]{0,2}$/],
    },
    { type: 'tv', isShared: true, patterns: [/^(?<prefix>tv)(?<size>13|20)[12]4\d/] },
  ],
  Panasonic: [
    {
      nonCrt: 'flatPanel',
      patterns: [
        /^(th(3[7-9]|[4-9]\d|\d\d[lp])|btl[hs]|wvl[cdw]\d|txd\dl)/,
        /^t[cx][lp]\d\d/,
        /^t[cx](?!(14|2[1589])l[bdk]?\d)\d\d(l|[a-m][sx]?w?\d{3})/,
      ],
    },
    { nonCrt: 'projection', patterns: [/^pt[4-6]\d/] },
    {
      type: 'computer',
      scanType: '31khz',
      patterns: [/^(?<prefix>tx)[dt](?<size>1[457]|2[01])?\d/],
    },
    {
      type: 'broadcast',
      scanType: '15khz',
      isExclusive: true,
      patterns: [
        /^(?<prefix>bt)[dhsm](?<size>9|1[0349]|20)\d\d/,
        /^(?<prefix>wv)[bc]m(?<size>9|1[0479]|20)\d/,
      ],
    },
    { type: 'broadcast', isExclusive: true, patterns: [/^(?<prefix>wv)([bc]m\d\d|5\d{3})/] },
    {
      type: 'broadcast',
      patterns: [
        /^(?<prefix>bt)[dhsm]\d{3}/,
        /^(?<prefix>wv)ck(?<size>14|20)\d\d/,
        /^(?<prefix>tr)(?<size>9)\d\d/,
        /^(?<prefix>ct|tc)(?<size>[12]\d)\d\dv?[my]d?$/,
      ],
    },
    {
      type: 'tv',
      isSeries: true,
      patterns: [
        /^(?<prefix>ct)(?<size>[1-3]\d)[a-z]{0,2}$/,
        /^(?<prefix>ct)(?<size>9)[a-z]$/,
        /^(?<prefix>t[cx])(?<size>14|2[1589])[a-z]{0,2}$/,
      ],
    },
    {
      type: 'tv',
      scanType: 'upscaling',
      isExclusive: true,
      patterns: [/^(?<prefix>ct)(?<size>2[67]|3[0246])(h[xlc]|w[xc])c?\d\d/],
    },
    {
      type: 'tv',
      scanType: '15khz',
      isExclusive: true,
      patterns: [
        /^(?<prefix>ct)(?<size>9|1[03]|2[0457]|3[126])(s[lxcf]|[degrl])\d/,
        /^(?<prefix>pv)(c|dm|df)(?<size>9|13|2[057])\d\d/,
      ],
    },
    {
      type: 'tv',
      scanType: '15khz',
      patterns: [
        /^(?<prefix>pvq)m?(?<size>9|13|2[057])\d/,
        /^(?<prefix>pv)(m|df)(?<size>9|13|2[057])\d/,
        /^(?<prefix>ct[a-z]?)(?<size>1[39]|2[057])\d\d/,
        /^(?<prefix>tr)\d{3}/,
      ],
    },
    {
      type: 'tv',
      patterns: [
        /^(?<prefix>ct[a-z]?)(?<size>[1-3]?\d)[a-z]/,
        /^(?<prefix>ct[a-z]?)[1-9]\d{3}/,
        /^(?<prefix>pv)(?<size>9|2[07])df?\d/,
        /^(?<prefix>t[cx])(?<size>14|2[01589])[a-z]/,
        /^(?<prefix>tx)w?(?<size>28|3[26])(p[a-z]|[dr]\d)/,
      ],
    },
    {
      type: 'computer',
      scanType: '31khz',
      isShared: true,
      patterns: [/^(e|[ps][flm]?)(1[57]|21|[579]0|110)i?$/],
    },
  ],
  Toshiba: [
    {
      nonCrt: 'flatPanel',
      patterns: [/^\d\d([b-ehjkmr-z]l|[abcdklrxz]v|[df]t|ux)[a-z]?\d/, /^\d\d[celsv]f?\d{3}/],
    },
    { nonCrt: 'projection', patterns: [/^[4-7]\d(a|h|hm|hx|hdx)\d\d/, /^t[npwz][4-6]\d[a-z]\d\d/] },
    {
      type: 'tv',
      isSeries: true,
      isShared: true,
      patterns: [/^(?<size>[1-3]\d)[ah]f$/, /^[ah]f\d\d$/],
    },
    {
      type: 'tv',
      scanType: 'upscaling',
      isExclusive: true,
      patterns: [/^(?<size>2[67]|3[0246])hfx?\d\dc?$/],
    },
    {
      type: 'tv',
      scanType: '15khz',
      isExclusive: true,
      patterns: [/^(?<size>14|2[047]|3[256])afx?\d\d[ac]?$/],
    },
    {
      type: 'tv',
      scanType: '15khz',
      patterns: [
        /^(?<size>1[349]|2[07]|3[256])as?\d\d[ac]?$/,
        /^m[vwd](?<size>9|1[349]|2[04])[a-z]{1,2}\d/,
        /^c[ef](?<size>1[39]|2[067]|3[0256])[a-z]?\d\d/,
      ],
    },
    {
      type: 'tv',
      patterns: [
        /^(?<size>[1-3]\d)(df?|ax)\d\d[ac]?$/,
        /^m[vwd](?<size>[23]\d)[a-z]{1,2}\d/,
        /^c[efnzx](?<size>[1-3]\d)[a-z]?\d\d/,
      ],
    },
    {
      type: 'tv',
      isShared: true,
      patterns: [
        /^(?<size>14|2[1589]|3[26])([nstvw]|z[dp])\d{1,2}[a-z]{0,2}$/,
        /^vt[vdw](?<size>14|2[01])\d\d/,
      ],
    },
  ],
  Sharp: [
    { nonCrt: 'flatPanel', patterns: [/^(lc|ll[a-z]?|pn[a-z])\d\d/] },
    { type: 'computer', patterns: [/^(?<prefix>cz)6\d\dd/] },
    {
      type: 'tv',
      scanType: '15khz',
      patterns: [
        /^(?<prefix>(?<size>13|19|2[057])vt)[a-z]/,
        /^(?<prefix>(?<size>1[39]|2[0567]|3[26])[a-u])[ms]\d{2,3}[a-z]?$/,
        /^(?<size>1[34]|2[07]|3[26])s?[cf]\d{2,3}b?$/,
      ],
    },
    { type: 'tv', patterns: [/^c?[a-z]?(?<size>[1-3]\d)([a-z]{1,2}\d{2,3}b?|u[cf]\d)$/] },
  ],
  Sanyo: [
    { nonCrt: 'flatPanel', patterns: [/^(dp|fw|fvd|fve|clt|vmcl)\d\d/, /^ce\d\dl[a-z]/] },
    { type: 'arcade', scanType: '15khz', patterns: [/^(?<prefix>20)ez/] },
    {
      type: 'tv',
      scanType: 'upscaling',
      patterns: [/^ht(?<size>27|3[02])74\d/, /^ds(?<size>[23]\d)\d{3}h$/],
    },
    {
      type: 'tv',
      scanType: '15khz',
      patterns: [/^ds(?<size>[1-3]\d)\d{3}/, /^(?<prefix>avm)(?<size>[1-3]\d)[\da-z]/],
    },
    { type: 'tv', isShared: true, patterns: [/^ce?(?<size>14|2[0158]|32)[a-z]{1,2}\d/] },
    { type: 'broadcast', scanType: '15khz', isShared: true, patterns: [/^(?<prefix>vmc?)\d{4}/] },
  ],
  Mitsubishi: [
    { nonCrt: 'flatPanel', patterns: [/^(lt|mdt|rdt)\d\d/] },
    { nonCrt: 'projection', patterns: [/^(w[sdt]|vs)[4-9]\d/] },
    { type: 'broadcast', isShared: true, patterns: [/^(?<prefix>am|xc)(?<size>[1-4]\d)\d\d/] },
    {
      type: 'tv',
      scanType: '15khz',
      isShared: true,
      patterns: [/^(?<prefix>c[ks])(?<size>[1-4]\d)\d\d/],
    },
    {
      type: 'computer',
      scanType: '31khz',
      namePrefix: 'Diamond Pro ',
      patterns: [/^diamondpro(?<number>\d{3,4}[a-z]{0,3})$/],
    },
    {
      type: 'computer',
      scanType: '31khz',
      namePrefix: 'Diamond Plus ',
      patterns: [/^diamondplus(?<number>\d{2,3}[a-z]{0,3})$/],
    },
    {
      type: 'computer',
      namePrefix: 'Diamond Scan ',
      patterns: [/^diamondscan(?<number>\d\d[a-z]{0,3})$/],
    },
  ],
  NEC: [
    { nonCrt: 'flatPanel', patterns: [/^(ea|pa|ex|as)[1-3]\d\d[a-z]/] },
    { type: 'broadcast', scanType: 'multiformat', patterns: [/^x[mp](?<size>29|37)/] },
    { type: 'broadcast', patterns: [/^xv(?<size>29|37)/] },
    {
      type: 'computer',
      scanType: '31khz',
      sizes: { 7: 17, 9: 19, 12: 22, 13: 22, 21: 22 },
      patterns: [/^f[ep](?<size>\d{1,2})\d\d/],
    },
    {
      type: 'computer',
      namePrefix: 'MultiSync ',
      patterns: [/^(multisync)?(?<number>[2-6](ds?|fge?))$/, /^multisync(?<number>ii|xl|gs|plus)$/],
    },
    {
      type: 'computer',
      namePrefix: 'MultiSync ',
      isShared: true,
      patterns: [/^(multisync)?(?<number>[2-6](a|v|fgx|fgp))$/, /^multisync(?<number>[579]\df?)$/],
    },
    {
      type: 'computer',
      scanType: '31khz',
      namePrefix: 'AccuSync ',
      sizes: { 5: 15, 7: 17, 9: 19 },
      patterns: [/^accusync(?<number>(?<size>[579])[05]0?[fm]?)$/],
    },
    {
      type: 'computer',
      scanType: '31khz',
      isShared: true,
      sizes: { 5: 15, 7: 17, 9: 19 },
      patterns: [/^[aem](?<size>[579])[05]0$/],
    },
    {
      type: 'computer',
      scanType: '31khz',
      isShared: true,
      patterns: [/^x[evp](?<size>1[457]|21)$/],
    },
    {
      type: 'computer',
      isShared: true,
      patterns: [
        /^(?<prefix>j[bc])(?<size>[12]\d)\d\d/,
        /^(?<prefix>pc)(80[45]\d|kd\d{3}|tv\d{3})/,
      ],
    },
    { type: 'broadcast', isShared: true, patterns: [/^(?<prefix>dm|pg|pm)(?<size>[1-3]\d)\d\d/] },
    {
      type: 'tv',
      scanType: '15khz',
      isShared: true,
      patterns: [/^(?<prefix>ct)(?<size>[1-3]\d)\d\d/],
    },
  ],
  Hitachi: [
    { nonCrt: 'flatPanel', patterns: [/^(le?|p)\d\d[a-z]/, /^\d\d(ld|pd|hd[a-z]|h[a-z]{1,2})\d/] },
    { nonCrt: 'projection', patterns: [/^[4-6]\d[a-w]{1,2}x?\d\d/] },
    { type: 'computer', isShared: true, patterns: [/^cm\d{3,4}[a-z]{0,2}$/] },
    { type: 'broadcast', isShared: true, patterns: [/^(?<prefix>vm)\d{3}/] },
    { type: 'tv', isShared: true, patterns: [/^c(pt?|mt)?(?<size>14|2[01589]|32)(\d\d|w)/] },
  ],
  Orion: [
    { nonCrt: 'flatPanel', patterns: [/^tv\d\d(pl|lb|fx)/] },
    {
      type: 'tv',
      scanType: '15khz',
      isShared: true,
      patterns: [/^s?tv(?<size>1[39]|2[57])\d\d/, /^s?tv\d{3}/],
    },
  ],
};
