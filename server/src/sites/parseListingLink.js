import { LISTING_SITES } from './listingSites.js';

const WORD_SEPARATOR = /[\s<>"“”„«»]+/;
const SCHEME = /https?:\/\//i;
const SCHEMELESS_LINK = /^[a-z\d-]+(?:\.[a-z\d-]+)+\//i;
// Matches a word up to its trailing punctuation.
const WITHOUT_TRAILING_PUNCTUATION = /^.*[^.,;:!?'’)\]}…]/;

function findFirstUrl(text) {
  const words = text.split(WORD_SEPARATOR);
  const word =
    words.find((candidate) => SCHEME.test(candidate)) ??
    words.find((candidate) => SCHEMELESS_LINK.test(candidate));
  if (!word) {
    return null;
  }
  const link = SCHEME.test(word) ? word.slice(word.search(SCHEME)) : `https://${word}`;
  return URL.parse(WITHOUT_TRAILING_PUNCTUATION.exec(link)[0]);
}

function isOnHost(url, hosts) {
  return hosts.some((host) => url.hostname === host || url.hostname.endsWith(`.${host}`));
}

/** Returns those of the query parameters `names` whose value is a numeric id. */
function readIdParameters(url, names) {
  return new URLSearchParams(
    [...url.searchParams].filter(([name, value]) => names.includes(name) && /^\d+$/.test(value)),
  );
}

function matchForm(url, site, form) {
  const path = url.pathname.replace(/\/$/, '');
  const match = isOnHost(url, form.hosts ?? site.hosts) && form.path.exec(path);
  if (!match) {
    return null;
  }
  const parameters = readIdParameters(url, [form.idParameter, site.variationParameter]);
  const id = form.idParameter ? parameters.get(form.idParameter) : match.groups?.id;
  if (form.idParameter && !id) {
    return null;
  }
  const cleanUrl = new URL(`https://${url.hostname}${url.pathname}`);
  cleanUrl.search = parameters;
  const isIngested = Boolean(id && site.marketplace);
  return {
    siteName: site.name,
    url: cleanUrl.href,
    linkKey: `${site.key}:${id ?? path}`,
    marketplace: isIngested ? site.marketplace : null,
    externalIds: isIngested ? site.buildExternalIds(id) : [],
  };
}

/**
 * Reads the first link in `text` without opening it. Returns null unless it is a listing on one of
 * `LISTING_SITES`. `url` has no tracking parameters, `linkKey` is equal for every form of one
 * listing, and `externalIds` are the ids under which `marketplace` may have been ingested.
 */
export function parseListingLink(text) {
  const url = findFirstUrl(text);
  if (!url || url.username || url.password || url.port) {
    return null;
  }
  const links = LISTING_SITES.flatMap((site) =>
    site.forms.map((form) => matchForm(url, site, form)),
  );
  return links.find(Boolean) ?? null;
}
