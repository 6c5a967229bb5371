// Each list is comma-separated. "Name = alias = alias" gives a brand's other spellings.

/**
 * `type` is what the brand mostly made, and `monitorType` what "monitor" means beside it.
 * `isEra` marks names whose displays are CRTs unless the title says otherwise.
 */
export const BRAND_GROUPS = [
  {
    type: 'tv',
    monitorType: 'broadcast',
    names: `Sony, JVC = Victor, Panasonic = National Panasonic, Sanyo, RCA = RCA Victor`,
  },
  {
    type: 'tv',
    monitorType: 'computer',
    names: `Admiral, Advent, Aiwa, Akai, Akura, Alba, Amtel, Anitech, Apex, Audiovox,
      Bang & Olufsen = Bang and Olufsen = Bang Olufsen = B & O, Beko, Bentley, Blaupunkt, Brandt,
      Braun, Brionvega, Broksonic, Bush, Capehart, Celera, Citizen, Clatronic, Coby, Craig,
      Crosley, Curtis Mathes, Daewoo, Daytron, Decca, Disney, DuMont, Durabrand, Dynex, Ekco,
      Electrophonic, Elta, Emerson, ESA, Ferguson, Finlux, Fisher, Funai, GE = General Electric,
      GoldStar = Gold Star, Goodmans, GPX, Graetz, Grundig, Haier, Hallicrafters, Hanseatic,
      Hinari, Hisense, Hitachi, Ilo, Insignia, Irradio, ITT, JCPenney = JC Penney, Jensen, jWIN,
      Kendo, Konka, KTV, Lenco, LG, Lifetec, Loewe = Löwe, Luxor, Magnasonic, Magnavox, Marconi,
      Matsui, Medion, Memorex, Metz, Mitsubishi, Mivar, Montgomery Ward, Motorola, Naxa, Nordmende,
      Onida, Orion, Palladium, Philco, Philips = Phillips, Polaroid, Prima, ProScan, Proton, Pye,
      Quasar, Radio Shack = RadioShack, Radiola, Realistic, RFT, Rhapsody, Roadstar, SABA, Saisho,
      Salora, Sampo, Samsung, Sansui, Schaub Lorenz, Schneider, Sears, SEG, Seleco, Sharp, Siemens,
      Sinclair, Sinudyne, Soundesign, Supersonic, SV2000, Sylvania, Symphonic, TCL, TEAC,
      TechniSat, Techwood, Telefunken, Telestar = Tele Star, Teletech, Tensai, Tevion, Thomson,
      Toshiba, TruTech, Universum, Venturer, Vestel, Videocon, Westinghouse, White-Westinghouse,
      Zenith`,
  },
  {
    type: 'computer',
    monitorType: 'computer',
    names: `Acer, Acorn, ADI, Amdek, Amstrad, AOC, Apple, AST, Atari, Belinea, BenQ, Commodore,
      Compaq, Cornerstone, CTX, DEC, Dell, Eizo, eMachines = eMachine = e Machines, Envision,
      Fujitsu = Fujitsu Siemens, Gateway, Hansol, Highscreen, HP = Hewlett Packard, Hyundai, IBM,
      Iiyama, Intergraph, KDS, LaCie, Lenovo, MAG = MAG InnoVision, Micron, Microvitec, NEC, Nokia,
      Olivetti, Optiquest, Packard Bell, Princeton, Proview, Radius, Samtron, Sceptre,
      SGI = Silicon Graphics, Sun = Sun Microsystems, Tandy, Tatung, Taxan, ViewSonic = View Sonic,
      Wyse`,
  },
  {
    type: 'broadcast',
    monitorType: 'broadcast',
    names: `Barco, Burle, Conrac, Ikegami, Olympus, Pelco, Shibasoku, Ultrak, Vicon, Videotek`,
  },
  {
    type: 'arcade',
    monitorType: 'arcade',
    isEra: true,
    names: `Electrohome, Hantarex, Happ, Kortek, Makvision, Nanao, Neotec, Pentranic, Rodotron,
      Sanwa, Toei, Wei-Ya = Weiya, Wells-Gardner = Wells Gardener = WellsGardner`,
  },
];

/** Names that only one brand uses. `isCrt` marks those that it used for CRTs alone, or nearly. */
export const PRODUCT_LINES = [
  {
    brand: 'Sony',
    isCrt: true,
    names: 'trinitron, triniton, trinatron, trinitrons, trinitron röhre',
  },
  { brand: 'Sony', isCrt: true, type: 'broadcast', names: 'pvm, pvms, bvm, bvms, profeel' },
  { brand: 'Sony', isCrt: true, type: 'tv', names: 'wega, watchman' },
  { brand: 'Sony', type: 'computer', names: 'multiscan' },
  { brand: 'JVC', isCrt: true, type: 'tv', names: "i'art, i art, videosphere" },
  { brand: 'Panasonic', isEra: true, type: 'tv', names: 'tau, gaoo, omnivision, quintrix' },
  { brand: 'Panasonic', isCrt: true, type: 'computer', names: 'panasync' },
  { brand: 'Toshiba', isCrt: true, type: 'tv', names: 'blackstripe' },
  { brand: 'Samsung', isEra: true, names: 'dynaflat, slimfit, gxtv' },
  { brand: 'Samsung', type: 'computer', names: 'syncmaster, sync master' },
  { brand: 'RCA', isEra: true, type: 'tv', names: 'colortrak, xl 100, xl100, truflat' },
  { brand: 'Zenith', isEra: true, type: 'tv', names: 'chromacolor, space command' },
  { brand: 'Philco', isCrt: true, type: 'tv', names: 'predicta' },
  { brand: 'Philips', isEra: true, type: 'tv', names: 'matchline, discoverer' },
  { brand: 'Loewe', isCrt: true, type: 'tv', names: 'aconda, calida, planus, arcada' },
  { brand: 'Bang & Olufsen', type: 'tv', names: 'beovision' },
  { brand: 'Mitsubishi', isCrt: true, type: 'computer', names: 'diamondtron' },
  {
    brand: 'Mitsubishi',
    isEra: true,
    type: 'computer',
    names: 'diamond pro, diamondpro, diamond plus, diamond scan',
  },
  { brand: 'NEC', type: 'computer', names: 'multisync, accusync' },
  { brand: 'Iiyama', isCrt: true, type: 'computer', names: 'vision master, visionmaster' },
  { brand: 'LaCie', isCrt: true, type: 'computer', names: 'electron blue, electronblue' },
  { brand: 'Eizo', type: 'computer', names: 'flexscan' },
  { brand: 'LG', names: 'flatron' },
  { brand: 'LG', isEra: true, type: 'computer', names: 'studioworks' },
  { brand: 'Acer', isEra: true, type: 'computer', names: 'acerview' },
  { brand: 'Apple', isEra: true, type: 'computer', names: 'applecolor, multiple scan, macintosh' },
  { brand: 'Commodore', isEra: true, type: 'computer', names: 'amiga, c64' },
];
