/**
 * Each brand's numbering schemes, matched against lowercase text without spaces or hyphens.
 * `flatPanel` and `projection` are tried first; the other keys are types of CRT sets.
 */
export const MODEL_NUMBER_PATTERNS = {
  Sony: {
    flatPanel:
      /^(pvm(74[01]|1741|25[45]1|[alx]\d{3})|bvm(hx|[eflx])\d{3}|(lmd|kdl|klv|sdm|fwd|mfm|fdl)[a-z]{0,2}\d|(kd|xbr)\d\d[ax]\d)/,
    projection: /^(kp|kdf|kds|kdp|kf|vph)[a-z]?\d\d/,
    broadcast: /^(pvm|bvm|ssm|gvm|hdm|phm|pgm|cvm)[adf]?\d/,
    computer: /^(gdm|cpd|hmd|ddm)[a-z]{0,2}\d/,
    tv: /^(kv([a-z]{1,2}\d\d|[4-9]([a-z]|\d{3})|[1-3]\d|40)|kd[23]\d(fs|xs|xbr|dx)|k[wx]m?\d\d|fd\d{2,3}[a-z]?$)/,
  },
  JVC: {
    flatPanel: /^(lt\d\d|dt[a-z]\d{1,2}[lg]\d)/,
    broadcast: /^(tm[a-z]?(\d\d|9u)|bmh?\d{4}|dtv\d{3})/,
    tv: /^(av[a-z]?\d\d|c\d{4,5}[a-z]{0,2}$|c[12]\d[a-z]{1,2}\d)/,
  },
  Panasonic: {
    flatPanel: /^(th\d\d|t[cx][lp]\d\d|t[cx]\d\d(l|[a-m][sx]w?\d{3})|btlh)/,
    computer: /^tx[dt]\d/,
    broadcast: /^(bt[dhsm]\d{3}|wv([bc]m\d\d|5\d{3})|tr9\d\d|(ct|tc)\d{4}v?[my]d?$)/,
    tv: /^(ct[a-z]?(\d{1,2}[a-z]|\d{4})|pv(q|q?(c|m|dm|df))\d{3,4}|tr\d{3,4}|t[cx](14|2[1589])[a-z])/,
  },
  Toshiba: {
    tv: /^(\d\d(a|d|[ah]fx?)\d\d[ac]?$|m[vwd]\d{1,2}[a-z]{1,2}\d|c[efnzx]\d\d[a-z]?\d\d)/,
  },
  Sharp: {
    flatPanel: /^lc\d\d/,
    computer: /^cz6\d\dd/,
    tv: /^(c?[a-z]?\d\d[a-z]{1,2}\d{2,3}b?$|\d\dvt[a-z])/,
  },
  Samsung: {
    flatPanel: /^((un|ue|ln|le|qn|pn)[st]?\d\d|[st]\d\d[a-f]\d{3})/,
    computer: /^\d{3,4}(df|mb|nf)x?$/,
    tv: /^(tx[a-z]\d{4}|c[swx]\d\d[a-z]\d)/,
  },
  Philips: {
    flatPanel: /^\d\dp(f|us)/,
    computer: /^([bc]m\d{4}|(10[4579]|20[12])[bepst]\d{0,2}$)/,
    tv: /^\d\dp[tw]\d{3}/,
  },
  Magnavox: { computer: /^\d?[bc]m\d{3}/, tv: /^(\d\dm[st]\d{3}|mwc\d\d)/ },
  RCA: { tv: /^(\d\d[fv]\d{3}t|[ef]\d{5}[a-z]{0,2}$)/ },
  Sanyo: { arcade: /^20ez/, tv: /^(ds\d{5}|avm\d{2})/ },
  Emerson: { tv: /^ew[cft]\d{2}/ },
  Daewoo: { tv: /^d[tv]q\d\d/ },
  Apex: { tv: /^(at|pf|gt)\d{4}/ },
  'Bang & Olufsen': { tv: /^[ml]x\d{4}/ },
  Ikegami: { flatPanel: /^hlm\d/, broadcast: /^(h?tm|pm)\d{1,2}/ },
  Pelco: { flatPanel: /^pmcl/, broadcast: /^pm[cm]s?\d/ },
  Olympus: { broadcast: /^oev(14|20)\d$/ },
  Barco: { broadcast: /^(cvm|advm)\d/ },
  Commodore: {
    computer: /^(108[0-5]|170[12]|180[12]|190[12]|19(30|35|40|42|50|60))[a-z]{0,2}\d?$/,
  },
  Atari: { computer: /^s[cm]1\d{2,3}$/ },
  Amstrad: { computer: /^(ctm6\d\d|gt6\d)$/ },
  IBM: { computer: /^(515[134]|85(03|1[1-8]))$/ },
  Apple: { flatPanel: /^(m(2454|4551|5662|761[23]|7649|8149|8536)|a1\d{3})$/ },
  Dell: { flatPanel: /^(e?\d{3,4}w?fp|[epsu]\d{4}[hdqw]|[ep]1[79]0s)/ },
  NEC: { broadcast: /^x[mpv](29|37)/, computer: /^(f[ep]\d{3,4}|[2-6](ds?|fge?)$)/ },
  ViewSonic: { flatPanel: /^v[aegpx]\d{3}/, computer: /^(pf|gs|[aegp])\d{2,3}[a-z]{0,2}$/ },
  'Wells-Gardner': { arcade: /^(\d\d)?[kdu]\d{4}/ },
  Electrohome: { arcade: /^g[0o][578]/ },
  Nanao: { arcade: /^ms\d/ },
  Hantarex: { arcade: /^(mtc\d|polo\d)/ },
};

/**
 * Schemes that a brand also used for other products: a Dell E520 is a computer, and an E550 is a
 * CRT. A match counts only as era evidence, so it needs a display noun and no hint of a flat panel.
 */
export const SHARED_NUMBER_PATTERNS = {
  Apple: { computer: /^(a[239]m\d{4}|g090[hs])$/ },
  Compaq: { computer: /^((mv|fs|cv)\d{3,4}|[psv][1579]\d{1,2}|[57]5[045]0)$/ },
  CTX: { computer: /^(vl|pr|pl|ex)\d{1,4}[a-z]{0,2}$/ },
  Dell: { computer: /^([mp]([579]\d\d|11[13]0|1230)|e[57][57]\d|d\d{3,4}[ht])[a-z]{0,2}$/ },
  Durabrand: { tv: /^(bh|du|dtv|dwt)\d{4}/ },
  Eizo: { computer: /^[ft][3-9]\d{1,2}[a-z]{0,2}$/ },
  Emerson: { tv: /^(ec[rt]?|tc|vt|ms)\d{4}/ },
  Gateway: { computer: /^(ev|vx)\d{3,4}[a-z]?$/ },
  Grundig: { tv: /^(st|[mpt])(37|40|45|5[015]|63|7[02]|8[24])(\d{3,4})?$/ },
  Hitachi: { computer: /^cm\d{3,4}[a-z]{0,2}$/, broadcast: /^vm\d{3}/ },
  HP: {
    nonCrtHint: /^[a-z]{0,2}19[0-5]\d/,
    computer: /^(mx\d{2,3}|[mpv][579]\d{1,2}|s?[579]5[045]0|d[28][89]\d\d)[a-z]?$/,
  },
  IBM: { computer: /^[egp](\d\d|2\d\d)$/ },
  Iiyama: { computer: /^(m[ft]\d{3,4}|(hm|ls|[as])[1-9]0\d)[a-z]{0,3}$/ },
  Insignia: { tv: /^(istv\d|nsf?\d\d[cfhr]?(tv|tr|ct)$)/ },
  KDS: { computer: /^(vs|xf|av)\d/ },
  Mitsubishi: { broadcast: /^(am|xc)\d{4}/, tv: /^c[ks]\d{4}/ },
  Nanao: { computer: /^([eft]x?\d{1,3}[a-z]{0,2}|\d\d[ft]|9\d{3}[a-z]?)$/ },
  NEC: {
    broadcast: /^(dm|pg|pm)\d{4}/,
    computer: /^([aem][579][05]0|x[evp](1[457]|21)|[2-6](a|v|fgx|fgp)|jc\d{4}[a-z]*)$/,
    tv: /^ct\d{4}/,
  },
  Nokia: { computer: /^44[5-9][a-z]+$/ },
  Optiquest: { computer: /^[qvz](\d\d|1[01]\d|77\d)$/ },
  Orion: { tv: /^s?tv\d{3,4}/ },
  Panasonic: { computer: /^(e|[ps][flm]?)(1[57]|21|[579]0|110)i?$/ },
  Samsung: { computer: /^([4-9][059]\d|1[01]00)([bpsv]|ift|sl)$/ },
  Sanyo: { broadcast: /^vmc?\d{4}/ },
  Schneider: { computer: /^(ctm6\d\d|gt6\d)$/ },
  ViewSonic: { computer: /^((ea|g[aft]|mb?|p[st])\d{2,3}|(1[457]|2[01])(es?|g[as]?|ps))$/ },
  Zenith: { computer: /^z[cv]m\d{3}/, tv: /^([a-h]\d\d[a-z]\d\d|s[a-z]?\d{4})/ },
};

/** Numbers that spell out their technology, such as "LCD1970NX". */
export const FLAT_PANEL_NUMBER_PATTERN = /lcd|tft/;

/** Prefixes that name the brand when the title does not. */
export const EXCLUSIVE_PREFIXES = [{ brand: 'Sony', pattern: /^(pvm|bvm|kv|gdm|cpd)/ }];

/** Part numbers of remote controls, option cards and stands. */
export const PART_NUMBER_PATTERN =
  /^(rm[a-z]{0,2}\d{3}|eur\d{5}|bkm\d{2}|ifc\d\d|mb5\d\d|su\d\d[a-z])/;

/** Type numbers of bare picture tubes ("A51EAL55", "21FJP22") and TV valves ("PL504"). */
export const TUBE_NUMBER_PATTERN =
  /^([amw]\d\d[a-z]{3}\d\d|\d{1,2}[a-z]{1,4}p([147]|22|31)a?$|(p[ly]|[ep]c[cfl])\d{2,3}$)/;
