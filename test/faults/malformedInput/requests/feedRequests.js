const FILTER_QUERY = {
  lat: 41.92,
  lng: -87.65,
  locality: 'Chicago, IL',
  sizeMin: 13,
  sizeMax: 27,
  inputs: 'component,s-video',
  scanTypes: '15khz',
  includeUnknown: true,
  availableOnly: true,
  excludeForParts: true,
  modelId: '1',
  modelName: 'Sony PVM-20M2U',
  sort: 'nearest',
};

export const FEED_REQUESTS = {
  'GET /sets': () => ({ query: FILTER_QUERY }),
  'GET /map': () => ({ query: { ...FILTER_QUERY, west: -90, south: 40, east: -85, north: 44 } }),
  'GET /places/town': () => ({ query: { place: 'Berlin', country: 'DE' } }),
  'PATCH /me': () => ({
    body: { homeCountry: 'DE', homeLat: 52.52, homeLng: 13.41, homeLocality: 'Berlin' },
  }),
};
