// These patterns match a title's folded words, joined by spaces, with " , " between clauses.

/** The keys are the catalog's spellings. */
export const INPUT_PATTERNS = {
  RF: /\b(rf|coax|coaxial|(antenna|aerial) (input|jack|socket))\b/,
  Composite:
    /\b(composite|compuesto|cvbs|fbas|cinch|a ?v(?! [a-z]?\d)|rca (inputs?|jacks?|ports?))\b/,
  'S-Video': /\b(s ?video|y c)\b/,
  Component: /\b(component(?! (tv|television))|componentes|komponenten|ypbpr|yuv)\b/,
  RGB: /\b(rgb|rgbs|rgbhv)\b/,
  SCART: /\b(\d?x?scart(anschluss|anschlusse)?|euroconector(es)?|peritel)\b/,
  VGA: /\b(s?vga|d sub)\b/,
  SDI: /\bsdi\b/,
  DVI: /\bdvi\b/,
  HDMI: /\bhdmi\b/,
};

/** Mentions that say nothing of the set's inputs: "no RGB", "RGB moddable", "HDMI to AV adapter". */
export const ABSENT_INPUT_PATTERN =
  /\b(no|not|non|without|kein|keine|ohne|sin) (s video|\w+)( (or|nor|oder|ni) (s video|\w+))*|\b(\w+ (to|auf|a) )?(s video|\w+) (modd?able|mod (ready|candidate)|out|outputs?|cables?|leads?|kabel|adapt[eo]r|convert[eo]r)\b|\b(cable|adaptador|conversor) (s video|\w+)/g;

export const SCAN_PATTERNS = {
  standard: /\b(240p|288p|15(\.\d)? ?khz|sdtv|standard def(inition)?|cga)\b/,
  high: /\b(480p|576p|720p|1080i|31(\.\d)? ?khz)\b/,
  multiformat: /\b(multi ?formato?|tri ?sync)\b/,
  processed: /\b(100 ?(hz|hertz)|hd|hdtv|edtv|hi scan|high definition|hdmi)\b/,
  vga: /\b(s?vga|[su]?xga|(640|800|1024|1280|1600|1920|2048) ?x ?\d{3,4})\b/,
};

/** In order of precedence: "untested, for parts" is for parts. */
export const CONDITION_PATTERNS = {
  for_parts:
    /\b((?<!not )for (parts?|spares|repair|restoration)|parts only|(parts|spares) ((or|and|&) )?repairs?|or parts|needs (repair|work)|(not|non|isnt|stopped|no longer) (working|functional|functioning|works)|nonworking|(does not|doesnt|wont|will not) (work|power|turn)|no (power|picture)(?! (cord|cable|supply|adapter|lead))|scrap|salvage|(broken|faulty|dead|defective)(?= ,|$| crt| tv| monitor| as is)|defekt|defekter|kaputt|bastler|bastlergerat|ersatzteilspender|(fur|als) (ersatzteile?|teile)|funktioniert nicht|(para|por) (piezas|reparar|repuestos|despiece)|no (funciona|enciende)|averiad[oa])\b/,
  untested:
    /\b(un ?tested|not (fully )?tested|(unable to|cant|cannot) test|(unknown|not sure|unsure) if (it )?(works|working)|(working )?condition unknown|unknown (working )?condition|ungetestet|ungepruft|nicht (getestet|gepruft)|sin (probar|comprobar|testear)|no probad[oa])\b/,
  working:
    /\b((?<!(was|partially|partly|last) )working|works|functional|functioning|tested|funktioniert|funktionsfahig(er)?|funktionstuchtig(er)?|funktionierender|getestet|funciona|funcionando|funcional|probad[oa])\b/,
};

/** The condition of something other than the display: "remote not working", "VCR broken". */
export const ACCESSORY_CONDITION_PATTERN =
  /(?<!\b(with|w|no|and|mit|ohne|con|sin|tv) )\b(remote|vcr|vhs|dvd|tape|radio|speaker|door|fernbedienung|klappe|videorecorder|mando)( (player|deck|drive|is))? (not working|(does not|doesnt) work|not tested|untested|broken|faulty|defekt|kaputt|no funciona)\b/g;

export const LOT_PATTERN =
  /\b((?<!\b(a|parking) )lots?(?! (no )?[a-z]?\d+[a-z]?( ,|$))(?<!lots)|pallets?|pair(?! of (speakers|remotes))|qty ([2-9]|\d\d)|konvolut|sammlung|lote|([2-9]|\d\d) (stuck|units|pcs|unidades))\b|^([2-9]|\d\d) ?x\b(?! \d+\b(?! "))|\bx ?[2-9]$/;
