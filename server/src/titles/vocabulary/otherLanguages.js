/** French, Italian and Russian words for a CRT, and for what is most often sold in its name. */
export const OTHER_LANGUAGE_PHRASES = {
  tv: `téléviseur, televisore, телевизор`,
  monitor: `moniteur, écran, монитор`,
  crt: `cathodique, tube cathodique, catodico, кинескопный`,
  tube: `кинескоп`,
  flatPanel: `жк`,
  part: `carte, scheda, плата`,
  accessory: `télécommande, telecomando, cavo, пульт`,
  with: `avec`,
  for: `pour, для`,
};
