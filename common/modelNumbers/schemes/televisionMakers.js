const SHARED_TV = { type: 'tv', isShared: true };
// Funai built these for several brands: "CR202SL8" is a Sylvania, and "CR202EM8" an Emerson.
const FUNAI_SDTV = { ...SHARED_TV, patterns: [/^c[drt](?<size>13|2[07])\d(em|mw|sl)\d/] };

/** Television makers outside Japan, with their monitors. */
export const TELEVISION_SCHEMES = {
  Samsung: [
    {
      nonCrt: 'flatPanel',
      patterns: [
        /^(u[nea]|l[nea]|q[ne]|p[ns])[rst]?\d\d/,
        /^l?[stcu](19|[2-4]\d)[a-h]\d{3}/,
        /^l[tw][a-z]?\d\d/,
      ],
    },
    { nonCrt: 'projection', patterns: [/^pc[a-z][4-6]\d{3}/, /^h[lc][a-z]?[4-7]\d/] },
    {
      type: 'computer',
      scanType: '31khz',
      namePrefix: 'SyncMaster ',
      sizes: { 5: 15, 7: 17, 9: 19, 11: 21, 12: 22 },
      patterns: [/^(syncmaster)?(?<number>(?<size>\d{1,2})\d\d(df|mb|nf)[gix]?)$/],
    },
    {
      type: 'computer',
      scanType: '31khz',
      namePrefix: 'SyncMaster ',
      patterns: [/^(syncmaster)?(?<number>(?<size>1[457]|2[01])gl[a-z]{0,2})$/],
    },
    {
      type: 'tv',
      scanType: 'upscaling',
      patterns: [/^(?<prefix>tx)[a-z](?<size>2[67]|3[02])\d\dw?h/],
    },
    {
      type: 'tv',
      scanType: '15khz',
      patterns: [/^(?<prefix>tx)[a-z](?<size>1[349]|2[045])\d\d/],
    },
    {
      type: 'tv',
      patterns: [
        /^(?<prefix>tx)[a-z](?<size>[23]\d)\d\d/,
        /^(?<prefix>c[blstwxz]|ws)(?<size>1[45]|2[01589]|3[24])[a-z]\d/,
      ],
    },
    {
      type: 'computer',
      scanType: '31khz',
      namePrefix: 'SyncMaster ',
      isShared: true,
      sizes: { 4: 14, 5: 15, 7: 17, 9: 19, 10: 21, 11: 21 },
      patterns: [/^(syncmaster)?(?<number>(?<size>[4-9]|1[01](?=00))[059]\d([bpsv]|ift|sl))$/],
    },
    { ...SHARED_TV, patterns: [/^(?<prefix>c[bik])[3-7]\d{3}/, /^cx[a-z](?<size>1[39])\d\d/] },
  ],
  LG: [
    {
      nonCrt: 'flatPanel',
      patterns: [
        /^\d\d([lmupg][a-z]|e[an]|b[kl]|t[klnq])\d/,
        /^[lwem]\d{4}/,
        /^r[mtuz]\d\d(l[az]|p[xyz])\d/,
      ],
    },
    {
      type: 'tv',
      isShared: true,
      patterns: [
        /^(?<size>14|2[019]|3[02])f[a-z]\d/,
        /^(?<prefix>[cr][eftz])(?<size>14|2[01589]|32)[a-z]{1,2}\d/,
      ],
    },
    {
      type: 'computer',
      scanType: '31khz',
      isShared: true,
      sizes: { 5: 15, 7: 17, 9: 19 },
      patterns: [/^[ft](?<size>[579])[0-3]\d[a-z]{1,2}$/],
    },
  ],
  Philips: [
    {
      nonCrt: 'flatPanel',
      patterns: [/^\d\d(p[fh]|pus|hf)/, /^(1[5-9]|2[2-7])\d[bcelpsv]\d/, /^20[12]el?\d/],
    },
    { nonCrt: 'projection', patterns: [/^[4-6]\dp[pl]\d/] },
    { type: 'tv', isSeries: true, isShared: true, patterns: [/^(?<size>[1-3]\d)p[tvw]$/] },
    {
      type: 'computer',
      scanType: '15khz',
      sizes: { 88: 14, 75: 12 },
      patterns: [/^[bc]m(?<size>88|75)\d\d/],
    },
    { type: 'computer', patterns: [/^[bc]m\d{4}/] },
    {
      type: 'computer',
      scanType: '31khz',
      sizes: { 104: 14, 105: 15, 107: 17, 109: 19, 201: 21, 202: 22 },
      patterns: [/^(?<size>10[4579]|20[12])[bcefgpstx]\d{0,2}$/],
    },
    {
      type: 'tv',
      scanType: 'upscaling',
      isExclusive: true,
      patterns: [/^(?<size>28|3[0246])pw9\d{3}/],
    },
    {
      type: 'tv',
      scanType: '15khz',
      isExclusive: true,
      patterns: [/^(?<size>1[3-9]|2[01])p[tv]\d{3}/],
    },
    { type: 'tv', isExclusive: true, patterns: [/^(?<size>[23]\d)p[tw]\d{3}/] },
    { type: 'tv', isShared: true, patterns: [/^(?<size>1[457]|2[0158])(gr|c[et]|aa)\d{4}/] },
  ],
  Magnavox: [
    { nonCrt: 'flatPanel', patterns: [/^\d\dm[defv]\d{3}/] },
    { nonCrt: 'projection', patterns: [/^[4-6]\dm[lp]\d/] },
    { type: 'computer', patterns: [/^\d?[bc]m\d{3}/] },
    FUNAI_SDTV,
    { type: 'tv', patterns: [/^(?<size>27|3\d)mt[6-9]\d\d/] },
    {
      type: 'tv',
      scanType: '15khz',
      patterns: [/^(?<size>[1-3]\d)m[stc]\d{3}/, /^mwc(?<size>[12]\d)[a-z]/],
    },
    {
      type: 'tv',
      scanType: '15khz',
      isShared: true,
      patterns: [/^(p[rs]|t[sp]|hd|m[st])(?<size>1[39]|2[057]|32)\d\d/, /^r[a-z]\d{4}/],
    },
  ],
  RCA: [
    {
      nonCrt: 'flatPanel',
      patterns: [/^(l|led|rldedv?|rlded[a-z]?|rtu?|rlc|dect?[a-z])\d\d/, /^\d\dl[ab]\d\d/],
    },
    { nonCrt: 'projection', patterns: [/^(h?d|[pr])[4-6]\dl?w\d/] },
    {
      type: 'tv',
      scanType: 'upscaling',
      patterns: [/^d(?<size>27|3[246])[fw]\d\d/, /^f(?<size>38)310/],
    },
    {
      type: 'tv',
      scanType: '15khz',
      patterns: [/^(?<size>[1-3]\d)[fv]\d{3}t/, /^[efgt](?<size>09|[1-3]\d)\d{3}[a-z]{0,2}$/],
    },
    { type: 'tv', patterns: [/^mm(?<size>27|3[26])1\d\d/] },
  ],
  Zenith: [
    { nonCrt: 'flatPanel', patterns: [/^[lp]\d\d[vw]\d\d/, /^z\d\d[lp][a-z]\d/] },
    { nonCrt: 'projection', patterns: [/^r[4-6]\d[vw]\d\d/] },
    { type: 'computer', isExclusive: true, patterns: [/^(?<prefix>z[cv]m)(?<size>1[2-7])\d/] },
    {
      type: 'tv',
      scanType: 'upscaling',
      isShared: true,
      patterns: [/^[cd](?<size>27|3[0246])[vw]\d\d/],
    },
    {
      type: 'tv',
      scanType: '15khz',
      isShared: true,
      patterns: [
        /^[a-h](?<size>09|[1-3]\d)a\d\d/,
        /^(s[a-z]{0,2}|[yz])(?<size>09|1[39]|2[057]|32)\d\d/,
      ],
    },
    { type: 'tv', isShared: true, patterns: [/^[a-h](?<size>[1-3]\d)[a-z]\d\d/, /^s[a-z]?\d{4}/] },
  ],
  Emerson: [
    { nonCrt: 'flatPanel', patterns: [/^[bs]?l[cdef]\d{3}/, /^ewl\d\d/] },
    FUNAI_SDTV,
    {
      type: 'tv',
      scanType: '15khz',
      isExclusive: true,
      patterns: [/^ew[cft](?<size>09|1[39]|2[047])[\da-z]\d[a-z]?$/],
    },
    {
      type: 'tv',
      scanType: '15khz',
      isShared: true,
      patterns: [/^(ec[rt]?|tc|vt|ms)(?<size>09|1[39]|2[57])\d\d/, /^(ec[rt]?|tc|vt|ms)\d{4}/],
    },
  ],
  Sylvania: [
    { nonCrt: 'flatPanel', patterns: [/^l[cd]\d{3}/, /^66\d\dl/, /^srt[79]02/] },
    FUNAI_SDTV,
    {
      type: 'tv',
      scanType: '15khz',
      isShared: true,
      patterns: [/^6[3-7](?<size>13|19|2[047])[a-z]{2,3}$/, /^s(rt|st|rc|sc)\d{3}/],
    },
  ],
  Daewoo: [
    {
      type: 'tv',
      scanType: '15khz',
      isExclusive: true,
      patterns: [/^(?<prefix>d[tv]q)(?<size>[12]\d)[\da-z]{2}/],
    },
  ],
  Apex: [
    { nonCrt: 'flatPanel', patterns: [/^(l[de]|avl)\d{4}/] },
    { type: 'tv', scanType: '15khz', patterns: [/^(at|pf|gt)(?<size>[1-3]\d)\d\d/] },
  ],
  Durabrand: [
    {
      type: 'tv',
      scanType: '15khz',
      isShared: true,
      patterns: [/^(bh|du|dtv|dwt)(?<size>[12]\d)\d\d/],
    },
  ],
  Insignia: [
    { nonCrt: 'flatPanel', patterns: [/^ns(\d\d[delp][a-z]?\d|l)/] },
    {
      type: 'tv',
      isShared: true,
      patterns: [/^(?<prefix>is)tv\d/, /^(?<prefix>ns)f?(?<size>\d\d)[cfhr]?(tv|tr|ct)$/],
    },
  ],
  Advent: [{ ...SHARED_TV, patterns: [/^(ht|q)(?<size>14|2[047]|3[02])\d\da$/] }],
  Disney: [
    { ...SHARED_TV, patterns: [/^(?<prefix>dt(?<size>1[39])\d\d)[a-z]/, /^dt(?<size>1[39])\d\d$/] },
  ],
  GE: [{ ...SHARED_TV, patterns: [/^(?<size>[1-3]\d)g[pt]\d{3}/] }],
  Haier: [{ ...SHARED_TV, patterns: [/^ht[fr](?<size>13|2[047])$/] }],
  Memorex: [{ ...SHARED_TV, patterns: [/^m(t|v[dt])\d{4}/] }],
  Sansui: [{ ...SHARED_TV, patterns: [/^dtv(?<size>13|2[07])\d\d/] }],
  Symphonic: [{ ...SHARED_TV, patterns: [/^(wf|s[ct])\d{3,4}[a-z]?$/] }],
  'Bang & Olufsen': [{ type: 'tv', patterns: [/^[ml]x\d{4}/] }],
  Grundig: [
    { nonCrt: 'flatPanel', patterns: [/^\d\d(vl[ec]|g[fhu][bsw])/] },
    {
      type: 'tv',
      isShared: true,
      isSeries: true,
      patterns: [/^(st|[mpt])(?<sizeCm>37|40|45|5[015]|63|7[02]|8[24])$/],
    },
    {
      type: 'tv',
      isShared: true,
      patterns: [/^(?<prefix>(st|[mpt])(?<sizeCm>37|40|45|5[015]|63|7[02]|8[24]))\d{3,4}$/],
    },
  ],
};
