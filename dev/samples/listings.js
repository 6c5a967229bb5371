import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import { SHIPS_WORLDWIDE } from '@scanline-scout/common/enums.js';
import { collapseWhitespace } from '@scanline-scout/common/text.js';
import { SAMPLE_CITIES } from './cities.js';
import { SAMPLE_PRODUCTS } from './products.js';
import { createRandom } from './random.js';

const SEEDS_PER_GENERATION = 1000;
const MAX_PHOTO_COUNT = 4;
const WEIGHTED_CITIES = SAMPLE_CITIES.flatMap((city) => Array(city.weight).fill(city));
const TORONTO = { country: 'CA', city: 'Toronto', region: 'ON', lat: 43.67, lng: -79.41 };
const BERLIN = { country: 'DE', city: 'Berlin', lat: 52.51, lng: 13.42 };
const MANCHESTER = { country: 'GB', city: 'Manchester', lat: 53.48, lng: -2.24 };
// The share of its period after which a relisted item gets a new id.
const RELIST_PROGRESS = 0.6;
const HOME_ROOMS = [
  'livingRoom',
  'livingRoom',
  'apartment',
  'den',
  'workshop',
  'loft',
  'gameRoom',
  'gameRoom',
];
const PACIFIC_HOUR_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/Los_Angeles',
  hour: 'numeric',
  hourCycle: 'h23',
});

const SHOP_PROFILE = {
  slotCount: 8,
  auctionShare: 0,
  shippingShare: 1,
  priceFactor: 1.3,
  rooms: ['workshop'],
  titleSuffixes: [', recapped', ', calibrated and tested', ', serviced'],
};
const MARKETPLACE_PROFILES = {
  ebay: {
    firstSlot: 0,
    slotCount: 190,
    auctionShare: 0.35,
    shippingShare: 0.55,
    priceFactor: 1,
    relistShare: 0.15,
    forPartsShare: 0.06,
    designs: [
      'broadcast',
      'silver',
      'black',
      'woodgrain',
      'beige',
      'terminal',
      'arcade',
      'portable',
    ],
    rooms: [...HOME_ROOMS, 'garage'],
    titleSuffixes: [
      '',
      '',
      ', tested',
      ', retro gaming',
      ', works great',
      ', bright tube',
      ', recapped',
      ', untested',
    ],
  },
  reverb: {
    firstSlot: 200,
    slotCount: 50,
    auctionShare: 0,
    shippingShare: 0.7,
    priceFactor: 1.1,
    condition: 'working',
    cities: [...WEIGHTED_CITIES, ...Array(15).fill([TORONTO, BERLIN]).flat()],
    designs: ['broadcast', 'portable', 'woodgrain'],
    rooms: HOME_ROOMS,
    titleSuffixes: ['', ', studio owned', ', low hours', ', serviced'],
  },
  gsa: {
    firstSlot: 300,
    slotCount: 30,
    auctionShare: 1,
    shippingShare: 0,
    priceFactor: 0.25,
    endsOnDateOnly: true,
    designs: ['broadcast', 'beige'],
    rooms: ['garage', 'workshop'],
    titleSuffixes: ['', ', powers on', ', sold as is'],
  },
  trashnothing: {
    firstSlot: 400,
    slotCount: 50,
    auctionShare: 0,
    shippingShare: 0,
    priceFactor: 0,
    designs: ['silver', 'black', 'woodgrain'],
    rooms: ['curb', 'curb', 'garage', 'den', 'apartment'],
    titleSuffixes: ['', ', still works', ', heavy, bring help', ', porch pickup'],
  },
  'tube-depot': {
    ...SHOP_PROFILE,
    firstSlot: 500,
    designs: ['broadcast', 'silver', 'beige'],
    cities: SAMPLE_CITIES.filter(({ city }) => city === 'Milwaukee'),
  },
  'phosphor-works': {
    ...SHOP_PROFILE,
    firstSlot: 600,
    designs: ['broadcast', 'beige'],
    cities: [MANCHESTER],
  },
};

/** Returns the last millisecond of the Pacific day that ends on the UTC day before `timeMs`. */
function getEarlierPacificDayEnd(timeMs) {
  const midnight = new Date(timeMs - DAY_MS);
  midnight.setUTCHours(8, 0, 0, 0);
  midnight.setUTCHours(8 - Number(PACIFIC_HOUR_FORMAT.format(midnight)));
  return midnight.getTime() - 1;
}

function buildAuctionTerms(random, profile, value, { progress, expiresAtMs }) {
  const finalBidCount = random.nextInteger(4, 18);
  const bidCount = Math.floor(finalBidCount * progress);
  const endsAtMs = profile.endsOnDateOnly ? getEarlierPacificDayEnd(expiresAtMs) : expiresAtMs;
  return {
    priceCents: 100 * Math.round(value * (0.4 + (0.6 * bidCount) / finalBidCount)),
    bidCount,
    auctionEndsAt: new Date(endsAtMs).toISOString(),
    endsOnDateOnly: profile.endsOnDateOnly ?? false,
  };
}

function buildFixedPriceTerms(random, _profile, value, { progress }) {
  const discountFactor = random.nextBoolean(0.3) && progress > 0.4 ? 0.85 : 1;
  return { priceCents: 500 * Math.round((value * discountFactor) / 5), auctionEndsAt: null };
}

// A slot holds one listing at a time, and a new one when that expires. The marketplaces are thus a
// function of the clock, and look alive at any date.
function getSlotPeriod(slot, nowMs) {
  const random = createRandom(slot);
  const durationMs = random.nextInteger(5, 14) * DAY_MS;
  const phaseMs = random.nextInteger(0, durationMs);
  const generation = Math.floor((nowMs - phaseMs) / durationMs);
  const listedAtMs = phaseMs + generation * durationMs;
  return {
    seed: generation * SEEDS_PER_GENERATION + slot,
    listedAtMs,
    expiresAtMs: listedAtMs + durationMs,
    progress: (nowMs - listedAtMs) / durationMs,
  };
}

/** Shipping is calculated (null), free, or a flat cost. */
function pickShippingCents(random) {
  return random.pickItem([null, 0, 4500, 6500, 9500, 14500]);
}

function buildIdentity(marketplace, { seed, listedAtMs, expiresAtMs }, isRelisted) {
  const id = isRelisted ? `${seed}-2` : seed;
  const delayMs = isRelisted ? (expiresAtMs - listedAtMs) * RELIST_PROGRESS : 0;
  return {
    externalId: `sample-${id}`,
    externalUrl: `https://${marketplace}.example/listings/${id}`,
    listedAt: new Date(listedAtMs + delayMs).toISOString(),
  };
}

function buildListing(marketplace, period, getPhotoUrl) {
  const profile = MARKETPLACE_PROFILES[marketplace];
  const { seed } = period;
  const random = createRandom(seed);
  const { design, brand, modelNumber, description, typicalPrice } = random.pickItem(
    SAMPLE_PRODUCTS.filter((product) => profile.designs.includes(product.design)),
  );
  const {
    country = 'US',
    city,
    region,
    postalCode,
    lat,
    lng,
  } = random.pickItem(profile.cities ?? WEIGHTED_CITIES);
  const subject = { design, brand, seed, room: random.pickItem(profile.rooms) };
  const isForParts = random.nextBoolean(profile.forPartsShare ?? 0);
  const isRelisted =
    random.nextBoolean(profile.relistShare ?? 0) && period.progress > RELIST_PROGRESS;
  const titleSuffix = isForParts ? ', no picture' : random.pickItem(profile.titleSuffixes);
  const value =
    typicalPrice * (isForParts ? 0.3 : profile.priceFactor) * random.nextFloat(0.75, 1.25);
  const buildTerms = random.nextBoolean(profile.auctionShare)
    ? buildAuctionTerms
    : buildFixedPriceTerms;
  const shipsTo = random.nextBoolean(profile.shippingShare)
    ? random.pickItem([[country], [country], [country, 'CA'], [SHIPS_WORLDWIDE]])
    : [];
  return {
    ...buildIdentity(marketplace, period, isRelisted),
    title: collapseWhitespace(`${brand} ${modelNumber} ${description}${titleSuffix}`),
    currency: getCountryCurrency(country),
    shippingCents: shipsTo.length > 0 ? pickShippingCents(random) : null,
    condition: isForParts ? 'for_parts' : (profile.condition ?? null),
    photos: Array.from({ length: random.nextInteger(2, MAX_PHOTO_COUNT) }, (_, viewIndex) =>
      getPhotoUrl({ ...subject, viewIndex, size: 'full' }),
    ),
    thumbnailUrl: getPhotoUrl({ ...subject, viewIndex: 0, size: 'thumbnail' }),
    location: {
      country,
      city,
      region,
      postalCode,
      lat: lat + random.nextFloat(-0.03, 0.03),
      lng: lng + random.nextFloat(-0.03, 0.01),
    },
    shipsTo,
    ...buildTerms(random, profile, value, period),
  };
}

/** Returns what the sample `marketplace` offers at the Date `now`. */
export function listSampleListings(marketplace, now, getPhotoUrl) {
  const { firstSlot, slotCount } = MARKETPLACE_PROFILES[marketplace];
  return Array.from({ length: slotCount }, (_, index) =>
    buildListing(marketplace, getSlotPeriod(firstSlot + index, now.getTime()), getPhotoUrl),
  ).filter(({ auctionEndsAt }) => auctionEndsAt === null || new Date(auctionEndsAt) > now);
}
