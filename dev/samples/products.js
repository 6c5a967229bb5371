// Per cabinet design: brand, model number, description and a typical asking price in dollars.
const PRODUCT_ROWS = {
  broadcast: [
    ['Sony', 'PVM-20M2U', '20" Trinitron RGB broadcast monitor', 850],
    ['Sony', 'PVM-20M4U', '20" HR Trinitron 800 TVL CRT monitor', 1250],
    ['Sony', 'PVM-14M2U', '14" Trinitron color video monitor', 420],
    ['Sony', 'PVM-20L5', '20" multiformat CRT monitor', 2100],
    ['Sony', 'PVM-14L2', '14" RGB CRT monitor', 480],
    ['Sony', 'PVM-1954Q', '19" Trinitron studio monitor', 760],
    ['Sony', 'PVM-8045Q', '8" portable field CRT monitor', 260],
    ['Sony', 'BVM-20F1U', '20" 900 TVL broadcast CRT monitor', 1900],
    ['JVC', 'TM-H150CG', '15" 750 TVL CRT monitor', 340],
    ['JVC', 'DT-V1710CG', '17" multiformat CRT monitor', 1150],
    ['JVC', 'TM-A13SU', '13" color CRT video monitor', 160],
    ['Ikegami', 'TM14-17R', '14" broadcast CRT monitor', 390],
    ['Panasonic', 'BT-H1390YN', '13" RGB CRT monitor', 360],
  ],
  silver: [
    ['Sony', 'KV-27FS120', '27" Trinitron WEGA CRT TV', 180],
    ['Sony', 'KV-20FS120', '20" FD Trinitron CRT TV', 190],
    ['Sony', 'KV-32FV310', '32" Trinitron WEGA CRT TV', 420],
    ['Sony', 'KV-13FS100', '13" Trinitron CRT TV with component', 210],
    ['Toshiba', '14AF43', '14" flat CRT TV', 150],
    ['Toshiba', '20AF44', '20" CRT TV with component input', 140],
    ['JVC', 'AV-27F703', '27" I\'Art CRT TV', 120],
    ['Panasonic', 'CT-20SL14', '20" Tau flat CRT TV', 95],
  ],
  black: [
    ['Sony', 'KV-13M42', '13" Trinitron CRT TV', 130],
    ['Sony', 'KV-27S42', '27" Trinitron CRT TV with S-Video', 110],
    ['JVC', 'AV-32D501', '32" D-Series CRT TV', 240],
    ['JVC', 'AV-27D201', '27" D-Series CRT TV', 200],
    ['Panasonic', 'CT-13R17', '13" color CRT TV', 70],
    ['RCA', '', 'ColorTrak 19" tube TV', 45],
    ['Magnavox', '', '20" CRT TV', 50],
    ['Sharp', '', '13" color CRT TV', 55],
  ],
  woodgrain: [
    ['Zenith', '', 'System 3 19" woodgrain CRT TV', 120],
    ['RCA', '', 'XL-100 vintage woodgrain tube TV', 110],
    ['Sony', 'KV-1711', '17" Trinitron woodgrain CRT TV', 220],
    ['Sylvania', '', 'Superset 1983 color CRT TV', 85],
    ['Quasar', '', '13" woodgrain dial CRT TV', 95],
  ],
  beige: [
    ['Commodore', '1084S', 'RGB CRT monitor for Amiga', 330],
    ['Commodore', '1702', 'color CRT monitor', 260],
    ['Sony', 'CPD-G520', '21" Trinitron VGA CRT monitor', 680],
    ['Dell', 'P1130', '21" Trinitron VGA CRT monitor', 590],
    ['NEC', 'FE950', 'MultiSync 19" VGA CRT monitor', 240],
    ['IBM', '5153', 'CGA color CRT monitor', 310],
    ['ViewSonic', 'G90f', '19" VGA CRT monitor', 210],
    ['Gateway', 'EV700', '17" beige VGA CRT monitor', 110],
  ],
  terminal: [
    ['DEC', 'VT100', '12" CRT video terminal', 480],
    ['DEC', 'VT220', '12" CRT serial terminal', 260],
  ],
  arcade: [
    ['Wells-Gardner', 'K7000', '19" arcade CRT monitor', 320],
    ['Electrohome', 'G07', '19" arcade CRT monitor', 300],
    ['Nanao', 'MS9-29', '29" arcade CRT monitor', 780],
  ],
  portable: [
    ['Panasonic', '', '9" space age portable CRT TV', 140],
    ['Zenith', '', 'Sidekick portable tube TV', 90],
    ['Sharp', '', '1970s portable CRT TV', 115],
  ],
};

export const SAMPLE_PRODUCTS = Object.entries(PRODUCT_ROWS).flatMap(([design, rows]) =>
  rows.map(([brand, modelNumber, description, typicalPrice]) => ({
    design,
    brand,
    modelNumber,
    description,
    typicalPrice,
  })),
);
