import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import { COLUMN_LABELS, IGNORED_COLUMN } from '@scanline-scout/common/schemas/collectionFiles.js';

// Name keys of other headers than the export's, best first. "Original price", "Value" and
// "Date tested" are left out on purpose: they say nothing about the purchase.
const ALIASES_BY_FIELD = {
  title: 'title set item itemname productname product description bezeichnung gerat titel nombre',
  brand: 'make manufacturer maker mfr marke hersteller marca fabricante',
  modelNumber:
    'modelnumber modelno modelname makemodel makeandmodel brandmodel modell modellnummer modelo',
  serialNumber:
    'serial serialno serialnr sn identifyingnumber seriennummer seriennr numerodeserie nodeserie',
  manufacturedOn: `monthofmanufacture dateofmanufacture manufacturedate manufacturingdate
    manufacturedon datemanufactured mfgdate mfddate mfg mfd builddate built made yearofmanufacture
    yearmade year herstellungsdatum baujahr jahr fechadefabricacion fabricacion ano`,
  itemCondition: 'itemcondition zustand estado status',
  hours: 'operatinghours operationhours tubehours hourcount hrs betriebsstunden stunden horas',
  acquiredOn: `acquiredon dateacquired acquireddate acquisitiondate purchasedate datepurchased
    dateofpurchase purchased purchasedon bought boughton datebought kaufdatum gekauft gekauftam
    fechadecompra date datum fecha`,
  pricePaid:
    'paid amountpaid purchaseprice cost kaufpreis bezahlt preciodecompra pagado price preis precio',
  currency: 'wahrung moneda divisa',
  repairNotes:
    'repairnotes repair notesonrepairs servicehistory workdone mods reparaturen reparaciones',
  notes:
    'note comments comment remarks notizen bemerkung bemerkungen anmerkungen notas comentarios',
};

const HEADER_KEYS_BY_FIELD = Object.entries(COLUMN_LABELS).map(([field, label]) => [
  field,
  [getNameKey(label), ...(ALIASES_BY_FIELD[field]?.split(/\s+/) ?? [])],
]);

/** The unit or remark at the end of a header: "Price (EUR)", "Preis in €". */
export const HEADER_UNIT_PATTERN = /[([]([^()[\]]*)[)\]]$|(?: in)? ([A-Z]{3}|[$€£¥])$/;

/** Returns the field of each header. Of several headers for one field, the best name wins. */
export function guessColumnFields(headers) {
  const keys = headers.map((header) =>
    [header, header.replace(HEADER_UNIT_PATTERN, '')].map(getNameKey),
  );
  const fields = headers.map(() => IGNORED_COLUMN);
  for (const [field, headerKeys] of HEADER_KEYS_BY_FIELD) {
    const columnIndex = headerKeys
      .map((headerKey) => keys.findIndex((spellings) => spellings.includes(headerKey)))
      .find((index) => index !== -1);
    if (columnIndex !== undefined) {
      fields[columnIndex] = field;
    }
  }
  return fields;
}

export function countKnownHeaders(cells) {
  return guessColumnFields(cells).filter((field) => field !== IGNORED_COLUMN).length;
}

export function hasNameHeader(cells) {
  return guessColumnFields(cells).some((field) =>
    ['title', 'brand', 'modelNumber'].includes(field),
  );
}
