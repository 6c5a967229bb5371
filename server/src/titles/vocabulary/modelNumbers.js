/**
 * Each brand's numbering schemes, matched against lowercase text without spaces or hyphens.
 * `flatPanel` and `projection` are tried first; the other keys are types of CRT sets.
 */
export const MODEL_NUMBER_PATTERNS = {
  Sony: {
    flatPanel:
      /^(pvm(74[01]|1741|25[45]1|[alx]\d{3})|bvm(hx|[eflx])\d{3}|(lmd|kdl|klv|sdm|fwd|mfm|fdl)[a-z]{0,2}\d|(kd|xbr)\d\d[ax]\d)/,
    projection: /^(kp|kdf|kds|kdp|kf|vph)[a-z]?\d\d/,
    broadcast: /^((pvm|bvm|ssm|gvm|hdm|phm)[adf]?\d|kx\d\d)/,
    computer: /^(gdm|cpd|hmd)[a-z]{0,2}\d/,
    tv: /^(kv([a-z]{1,2}\d\d|[4-9]([a-z]|\d{3})|[1-3]\d|40)|kd[23]\d(fs|xs|xbr)|fd\d{2,3}[a-z]?$)/,
  },
  JVC: {
    flatPanel: /^(lt\d\d|dt[a-z]\d{1,2}[lg]\d)/,
    broadcast: /^(tm[a-z]?\d{2}|bmh\d{4}|dtv\d{4})/,
    tv: /^(av[a-z]?\d\d|c\d{4,5}[a-z]{0,2}$)/,
  },
  Panasonic: {
    flatPanel: /^(th\d\d|t[cx][lp]\d\d|t[cx]\d\dl|btlh)/,
    broadcast: /^(bt[hsm]\d{3}|wv[bc]m\d{2}|tr9\d\d)/,
    tv: /^(ct\d{1,2}[a-z]|ct\d{4}|pvq?(c|m|dm|df)\d{3,4}|tr\d{3,4})/,
  },
  Toshiba: { tv: /^(\d\d(af?|d|hfx?)\d\dc?$|m[vwd]\d{1,2}[a-z]{1,2}\d|c[fzx]\d\d[a-z]\d\d)/ },
  Sharp: { flatPanel: /^lc\d\d/, tv: /^(c?[a-z]?\d\d[a-z]{1,2}\d{2,3}b?$|\d\dvt[a-z])/ },
  Samsung: {
    flatPanel: /^(un|ue|ln|le|qn|pn)[st]?\d\d/,
    computer: /^\d{3,4}(df|mb|nf)x?$/,
    tv: /^(tx[a-z]\d{4}|c[swx]\d\d[a-z]\d)/,
  },
  Philips: {
    flatPanel: /^\d\dp(f|us)/,
    computer: /^(cm\d{4}|(10[4579]|20[12])[bepst]\d{0,2}$)/,
    tv: /^\d\dp[tw]\d{3}/,
  },
  Magnavox: { computer: /^\d?cm\d{3}/, tv: /^(\d\dm[st]\d{3}|mwc\d\d)/ },
  RCA: { tv: /^(\d\d[fv]\d{3}t|[ef]\d{5}[a-z]{0,2}$)/ },
  Sanyo: { arcade: /^20ez/, tv: /^(ds\d{5}|avm\d{2})/ },
  Emerson: { tv: /^ew[cft]\d{2}/ },
  Daewoo: { tv: /^d[tv]q\d\d/ },
  Apex: { tv: /^(at|pf|gt)\d{4}/ },
  'Bang & Olufsen': { tv: /^[ml]x\d{4}/ },
  Ikegami: { flatPanel: /^hlm\d/, broadcast: /^(h?tm|pm)\d{1,2}/ },
  Olympus: { broadcast: /^oev(14|20)\d$/ },
  Barco: { broadcast: /^(cvm|advm)\d/ },
  Commodore: {
    computer: /^(108[0-5]|170[12]|180[12]|190[12]|19(30|35|40|42|50|60))[a-z]{0,2}\d?$/,
  },
  Atari: { computer: /^s[cm]1\d{2,3}$/ },
  Amstrad: { computer: /^(ctm6\d\d|gt6\d)$/ },
  IBM: { computer: /^(515[134]|85(03|1[1-8])|[egp](\d\d|2\d\d))$/ },
  Dell: {
    flatPanel: /^(e?\d{3,4}w?fp|[epsu]\d{4}[hdqw])/,
    computer: /^([mp](\d{3}|11[13]0|1230)[a-z]?|e[57]\d\d[a-z]?)$/,
  },
  NEC: { broadcast: /^x[mp](29|37)/, computer: /^(f[ep]\d{3,4}|[2-6](ds?|fge?)$)/ },
  ViewSonic: { flatPanel: /^v[aegpx]\d{3}/, computer: /^(pf|gs|[aegp])\d{2,3}[a-z]{0,2}$/ },
  'Wells-Gardner': { arcade: /^(\d\d)?[kdu]\d{4}/ },
  Electrohome: { arcade: /^g[0o][578]/ },
  Nanao: { arcade: /^ms\d/ },
  Hantarex: { arcade: /^(mtc\d|polo\d)/ },
};

/** Prefixes that name the brand when the title does not. */
export const EXCLUSIVE_PREFIXES = [{ brand: 'Sony', pattern: /^(pvm|bvm|kv|gdm|cpd)/ }];

/** Part numbers of remote controls, option cards, stands and bare picture tubes. */
export const PART_NUMBER_PATTERN =
  /^(rm[a-z]{0,2}\d{3}|bkm\d{2}|su\d\d[a-z]|[amw]\d\d[a-z]{3}\d\d|\d{1,2}[a-z]{1,4}p([147]|22|31)a?$)/;
