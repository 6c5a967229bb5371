const MONITOR_SIZES = { 1: 15, 2: 17, 3: 20, 4: 19, 5: 21, 9: 24 };

export const SONY_SCHEMES = [
  {
    nonCrt: 'flatPanel',
    isExclusive: true,
    patterns: [
      /^pvm(74[01]|1741|25[45]1|[alx]\d{3})/,
      /^bvm(hx|[eflx])\d{3}/,
      /^(kdl|klv)\d\d/,
      /^cpd(l[12]|m1)\d\d/,
    ],
  },
  {
    nonCrt: 'flatPanel',
    patterns: [
      /^(lmd|kdl|klv|kde|ke|sdm|fwd|mfm|fdl|pfm|kz|lfx|ssml)[a-z]{0,2}\d/,
      /^(kd|xbr|xr)\d\d[axw][a-h]?\d/,
      /^fdm330/,
    ],
  },
  { nonCrt: 'projection', patterns: [/^(kp|kdf|kds|kdp|kf|vph)[a-z]?\d\d/] },

  {
    type: 'broadcast',
    isExclusive: true,
    isSeries: true,
    patterns: [
      /^(?<prefix>[pb]vm)[ad]?(?<size>[5689]|1[349]|2[04579]|32)[a-z]{0,3}$/,
      /^(?<prefix>[pb]vm)[1-3]?\d$/,
    ],
  },
  { type: 'broadcast', isSeries: true, patterns: [/^(?<prefix>ssm|gvm|hdm)(?<size>14|20)[a-z]?$/] },
  {
    type: 'broadcast',
    scanType: 'multiformat',
    isExclusive: true,
    patterns: [
      /^(?<prefix>bvm)[ad](?<size>9|14|20|24|32)[efh]\d/,
      /^(?<prefix>pvm)d?(?<size>14|20)l5/,
      /^(?<prefix>gvm)(?<size>13|20)[0-2]\d/,
    ],
  },
  {
    type: 'broadcast',
    scanType: 'upscaling',
    isExclusive: true,
    patterns: [/^(?<prefix>pvm)(?<size>20)m7/],
  },
  {
    type: 'broadcast',
    scanType: '15khz',
    isExclusive: true,
    patterns: [
      /^(?<prefix>[pb]vm|ssm)d?(?<size>9|14|20)[a-z]\d/,
      /^(?<prefix>[pb]vm|ssm)(?<size>1[2349]|2[01579]|32|[5689](?=\d{3}))\d\d/,
      /^(?<prefix>pvm|ssm)(?<size>9|1[2-47])\d(?!\d)/,
    ],
  },
  {
    type: 'broadcast',
    isExclusive: true,
    patterns: [/^(?<prefix>[pb]vm)[adf]?\d/, /^(?<prefix>ssm)\d{3}(?!\d)/],
  },
  {
    type: 'broadcast',
    patterns: [
      /^(?<prefix>hdm|phm|pgm|cvm)(?<size>1[2-9]|2[0789]|3[248])(\d\d|[a-z]\d)/,
      /^(?<prefix>ssm|gvm|hdm|phm|pgm|cvm)[adf]?\d/,
    ],
  },

  { type: 'computer', isSeries: true, patterns: [/^(?<prefix>gdm|cpd)(?<size>[12]\d)$/] },
  {
    type: 'computer',
    scanType: '31khz',
    isExclusive: true,
    sizes: MONITOR_SIZES,
    patterns: [
      /^(?<prefix>gdm)f?w(?<size>9)0/,
      /^(?<prefix>gdm|cpd)[a-z]?(?<size>[1-5])[0-4]\d(?!\d)/,
      /^(?<prefix>hmd)[av](?<size>[124])\d0/,
    ],
  },
  {
    type: 'computer',
    scanType: '31khz',
    isExclusive: true,
    patterns: [/^(?<prefix>gdm|cpd)(?<size>15|17|20)(s[efhx]|gs)/],
  },
  {
    type: 'computer',
    isExclusive: true,
    patterns: [
      /^(?<prefix>gdm|cpd)(?<size>1[34679]|20)(\d\d|[a-z])/,
      /^(?<prefix>gdm|cpd)[a-z]{0,2}\d\d[a-z\d]/,
    ],
  },
  {
    type: 'computer',
    scanType: '31khz',
    namePrefix: 'CPD-',
    sizes: MONITOR_SIZES,
    patterns: [
      /^multiscan(?<number>[eg](?<size>[1-5])\d0)$/,
      /^multiscan(?<number>(?<size>[1-5])\d0(es|gs|s[fx]))$/,
    ],
  },
  {
    type: 'computer',
    isShared: true,
    namePrefix: 'CPD-',
    patterns: [
      /^(multiscan)?(?<number>(?<size>1[36])0[24]s?)$/,
      /^(multiscan)?(?<number>(?<size>1[57])sf\d?)$/,
    ],
  },
  { type: 'computer', patterns: [/^(?<prefix>hmd)[a-z]{0,2}\d/] },

  {
    type: 'tv',
    isExclusive: true,
    isSeries: true,
    patterns: [
      /^(?<prefix>kv)(?<size>[1-3]\d|40)[a-z]{0,2}x*$/,
      /^(?<prefix>kv)(?<size>3\d|40)xbr$/,
      /^(?<prefix>kv)(f[sv]|hs)[1-3]\d0/,
      /^(?<prefix>kv)[a-z](?<size>[1-3]\d)$/,
    ],
  },
  {
    type: 'tv',
    isSeries: true,
    patterns: [
      /^(?<prefix>kd)(?<size>[23]\d)(fs|xs|xbr|dx)$/,
      /^(?<prefix>k[wx])(?<size>[1-3]\d)$/,
    ],
  },
  {
    type: 'tv',
    scanType: 'upscaling',
    isExclusive: true,
    patterns: [
      /^(?<prefix>kv)(?<size>2[789]|3[02468])hs\d/,
      /^(?<prefix>kv)(?<size>3[246]|40)xbr[4-9]\d\d/,
      /^(?<prefix>kd)(?<size>3[046])(xs|xbr)\d/,
      /^(?<prefix>kw)(?<size>34)hd/,
    ],
  },
  {
    type: 'tv',
    scanType: '15khz',
    isExclusive: true,
    patterns: [
      /^(?<prefix>kv)(?<size>[4-9])([a-z]|\d{3})/,
      /^(?<prefix>kv)[a-z]{0,2}(?<size>1\d|2[01])/,
      /^(?<prefix>kv)(?<size>2[2-7])\d\d/,
      /^(?<prefix>k[vd])(?<size>2[47]|3[26])fs(1\d|[23]\d\d)/,
      /^(?<prefix>kv)(?<size>2[47]|3[256])(fv|s|v|t[rsw]|[es]xr)\d+$/,
      /^(?<prefix>kv)(?<size>2[57]|3[256])xbr(\d\d|[12]\d\d)?$/,
    ],
  },
  {
    type: 'tv',
    isExclusive: true,
    patterns: [/^(?<prefix>kv)[a-z]{0,2}(?<size>[23]\d|40)/, /^(?<prefix>kw)(?<size>28|3[26])hd/],
  },
  {
    type: 'tv',
    scanType: '15khz',
    patterns: [
      /^(?<prefix>fd)(?!(13|2[47]|3[246])$)\d{1,3}[a-z]{0,2}$/,
      /^(?<prefix>fd)c\d{3}/,
      /^(?<prefix>kx)(?<size>1[2469]|2[0157])(\d\d|[a-z]{2}\d)/,
    ],
  },
  {
    type: 'tv',
    patterns: [
      /^(?<prefix>kd)(?<size>[23]\d)(fs|xs|xbr|dx)/,
      /^(?<prefix>k[wx])m?(?<size>[1-3]\d)/,
    ],
  },

  // Without its prefix, a number could be a KV or a KD, or a PVM or an SSM.
  { type: 'tv', isSeries: true, patterns: [/^(?<size>[1-3]\d)(f[msvqx]|hs|xbr)(\d|$)/] },
  { type: 'tv', isSeries: true, isShared: true, patterns: [/^(f[svqx]|hs|xs|xbr)\d{2,3}$/] },
  {
    type: 'broadcast',
    isSeries: true,
    isShared: true,
    patterns: [/^(?<size>14|20)(l[1-5]|m[24]|n[1256])(md)?[aeju]?$/],
  },
];
