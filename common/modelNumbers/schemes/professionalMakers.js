/** Makers of broadcast, security, medical and arcade monitors. */
export const PROFESSIONAL_SCHEMES = {
  Ikegami: [
    { nonCrt: 'flatPanel', patterns: [/^([hu]lm|lcm)\d/] },
    { type: 'broadcast', isSeries: true, patterns: [/^(h?tm|pm)(?<size>[1-3]?\d)$/] },
    {
      type: 'broadcast',
      scanType: 'multiformat',
      isExclusive: true,
      patterns: [/^(?<prefix>htm)(?<size>1[059]|20)\d\dr/],
    },
    {
      type: 'broadcast',
      scanType: '15khz',
      isExclusive: true,
      patterns: [/^(?<prefix>tm(?<size>1[04]|20))\d{1,2}r/],
    },
    {
      type: 'broadcast',
      patterns: [
        /^(?<prefix>htm)(?<size>[1-3]\d)\d\d/,
        /^(?<prefix>tm(?<size>1[04]|2[04]|32))\d/,
        /^(?<prefix>tm(?<size>9))\d[a-z]?$/,
        /^(?<prefix>h?tm|pm)\d/,
      ],
    },
  ],
  Barco: [{ type: 'broadcast', patterns: [/^(cvm|advm)\d/] }],
  Olympus: [
    { nonCrt: 'flatPanel', patterns: [/^oev(1[89]1|26\d|32\d)/] },
    {
      type: 'broadcast',
      scanType: '15khz',
      isExclusive: true,
      patterns: [/^(?<prefix>oev)(?<size>14|20)\d$/],
    },
  ],
  Pelco: [
    { nonCrt: 'flatPanel', patterns: [/^pmcl/] },
    { type: 'broadcast', scanType: '15khz', patterns: [/^pm[cm]s?(?<size>9|1[24579]|2[01])/] },
  ],
  Electrohome: [{ type: 'arcade', patterns: [/^g[0o][578]/] }],
  Hantarex: [{ type: 'arcade', patterns: [/^(mtc|polo)\d/] }],
  'Wells-Gardner': [{ type: 'arcade', patterns: [/^(?<size>1[39]|2[57]|33)?[kdu]\d{4}/] }],
};
