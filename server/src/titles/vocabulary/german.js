/** Comma-separated phrases for each group of `PHRASE_GROUPS`. "ö" also matches "o" and "oe". */
export const GERMAN_PHRASES = {
  tv: `fernseher, fernsehgerät, fernsehgeräte, fernsehapparat, fernsehen, fernsehr, tv gerät`,
  monitor: `bildschirm, bildschirme, monitore`,
  crtTv: `röhrenfernseher, röhrenfernsehgerät, röhrenfernsehen, röhrenfarbfernseher, röhrentv,
    farbröhrenfernseher, bildröhrenfernseher, röhrefernseher, schwarzweißfernseher,
    kofferfernseher, fernsehtruhe, fernseher röhre, tv röhre`,
  crtMonitor: `röhrenmonitor, röhrenmonitore, röhrenbildschirm, grünmonitor, bernsteinmonitor,
    monitor röhre`,
  tube: `röhre, röhren, bildröhre, röhrengerät`,
  era: `antik, antiker, nostalgie, ddr, schwarz weiß, schwarzweiß, sw, videorecorder, videorekorder`,
  gaming: `retrokonsolen, konsolen, zocken`,

  broadcast: `studiomonitor, videomonitor, kontrollmonitor, überwachungsmonitor, referenzmonitor,
    überwachung`,
  computer: `rechner`,
  arcade: `spielautomat, automat`,

  flatPanel: `flachbildfernseher, flachbildschirm, flachbild, plasmafernseher`,
  projection: `beamer, röhrenbeamer, projektor, rückprojektion, rückprojektionsfernseher`,

  wanted: `suche, suchen, gesucht, gesuch, ankauf, kaufe`,

  merchandise: `puppenstube, puppenhaus, puppenstuben, spielzeug, maßstab, spardose, altes foto,
    pressefoto, originalfoto, ansichtskarte, postkarte, werbung, reklame, werbeanzeige, prospekt,
    katalog, zeitschrift, plakat, aufkleber, schlüsselanhänger, blechschild, reparaturservice`,
  equipment: `oszilloskop, oszillograph, prüfgerät, messgerät, regenerierer, funkgerät, verstärker,
    konverter, wandler, umschalter, kamera, tisch, schrank, regal, möbel, lampe, buch`,
  part: `ersatzteil, ersatzteile, platine, trafo, transformator, kaskade, ablenkeinheit,
    kondensator, kondensatoren, elko, netzteil, modul, karte, schalter, knopf, blende, klappe,
    rückwand, abdeckung, halter, halterung, einbauset, einbaurahmen, schaltplan, schaltbild,
    serviceanleitung, zubehör`,
  accessory: `fernbedienung, fernbedienungen, fb, anleitung, handbuch, kabel, stecker, akku,
    ladegerät, antenne, standfuß, ständer, gehäuse, tasche, lautsprecher`,
  spareMarker: `ersatz, nur`,

  with: `mit, inkl, inklusive, samt`,
  and: `und`,
  without: `ohne, keine`,
  for: `für, passend, passend zu, kompatibel, kompatibel mit, aus`,
  includedSuffix: `dabei, vorhanden, fehlt, getauscht, erneuert`,
  condition: `neue, neuer, neues, gute, guter, gutes, defekte, defekter, defektes`,
  comparisonPrefix: `kein, nicht, wie, ähnlich, ähnl, baugleich, vergleichbar`,
  comparisonSuffix: `optik, stil`,
  article: `ein, eine, einen, der, die, das, oder`,
  descriptor: `für bastler, für sammler, für selbstabholer, für ersatzteile, als ersatzteil,
    ideal für, perfekt für, top für, nur abholung, nur selbstabholung, abholung, wie neu,
    nicht getestet, aus den, zu verschenken, zu verkaufen, defekt, funktioniert, funktionsfähig,
    voll, gebraucht, alt, alter, klein, kleiner, großer, tragbar, tragbarer, selten, silber,
    schwarz, weiß, grau, modell, typ, jahre, zustand, top, sammler`,
};

/** The last element of a compound noun decides its group: "Scartkabel" is a "Kabel". */
export const GERMAN_COMPOUND_HEADS = {
  crtTv: `röhrenfernseher`,
  tv: `fernseher, fernsehgerät, fernsehempfänger`,
  monitor: `monitor, bildschirm`,
  merchandise: `werbung, prospekt, katalog, schild, figur`,
  equipment: `tisch, schrank, regal, möbel, wagen, sessel, lampe, leuchte, prüfgerät, messgerät,
    verstärker, oszilloskop, generator`,
  part: `platine, trafo, transformator, halter, halterung, netzteil, modul, karte, schalter, knopf,
    blende, klappe, sockel, spule, schaltplan`,
  accessory: `fernbedienung, anleitung, handbuch, kabel, adapter, stecker, antenne`,
};
