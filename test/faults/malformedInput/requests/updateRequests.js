const ORIGIN = { postalCode: '60614', country: 'US' };

export const UPDATE_REQUESTS = {
  'GET /sets/current': ({ setId }) => ({ query: { ...ORIGIN, ids: `${setId},999` } }),
  'GET /sets/arrivals': () => ({
    query: {
      ...ORIGIN,
      sort: 'nearest',
      watermark: '1800000000000_1',
      page: '1800000000000_1_1800000000000_-0.99',
    },
  }),
};
