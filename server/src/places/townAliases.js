import { getStoredTownKey } from './placeNames.js';

// The town table has one name per town, the English one for large cities. Each entry maps another
// name in common use to the table's.
export const TOWN_NAMES_BY_ALIAS = {
  AT: { Wien: 'Vienna' },
  BE: { Antwerpen: 'Antwerp', Brussel: 'Brussels', Bruxelles: 'Brussels', Ghent: 'Gent' },
  CA: { 'Quebec City': 'Québec' },
  CH: { Genève: 'Geneva', Genf: 'Geneva', Lucerne: 'Luzern' },
  CZ: { Plzeň: 'Pilsen', Praha: 'Prague' },
  DE: { Cologne: 'Köln', Hanover: 'Hannover', München: 'Munich', Nürnberg: 'Nuremberg' },
  DK: { Aarhus: 'Århus', København: 'Copenhagen' },
  ES: { Seville: 'Sevilla' },
  IT: {
    Firenze: 'Florence',
    Genova: 'Genoa',
    Milano: 'Milan',
    Napoli: 'Naples',
    Padova: 'Padua',
    Roma: 'Rome',
    Torino: 'Turin',
    Venezia: 'Venice',
  },
  MX: { 'Ciudad de México': 'Mexico City' },
  NL: { 'Den Haag': 'The Hague', "'s-Gravenhage": 'The Hague' },
  PL: { Warszawa: 'Warsaw' },
  PT: { Lisboa: 'Lisbon' },
  RO: { București: 'Bucharest' },
  SE: { Göteborg: 'Gothenburg' },
  US: { NYC: 'New York' },
};

const TOWN_KEYS_BY_ALIAS_KEY = new Map(
  Object.entries(TOWN_NAMES_BY_ALIAS).flatMap(([country, namesByAlias]) =>
    Object.entries(namesByAlias).map(([alias, name]) => [
      `${country}:${getStoredTownKey(alias, country)}`,
      getStoredTownKey(name, country),
    ]),
  ),
);

/** Returns the `town_key` under which the town `name` of `country` is stored. */
export function getTownKey(name, country) {
  const key = getStoredTownKey(name, country);
  return TOWN_KEYS_BY_ALIAS_KEY.get(`${country}:${key}`) ?? key;
}

/** Returns the `town_key` of each town that has an alias whose key starts with `prefix`. */
export function findTownKeysByAliasPrefix(prefix, country) {
  return [...TOWN_KEYS_BY_ALIAS_KEY]
    .filter(([aliasKey]) => aliasKey.startsWith(`${country}:${prefix}`))
    .map(([, townKey]) => townKey);
}
