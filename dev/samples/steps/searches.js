const SEARCHES = [
  {
    name: 'Living room 240p',
    filters: {
      postalCode: '60614',
      radiusMi: 100,
      sizeMin: 20,
      sizeMax: 27,
      inputs: ['Component', 'S-Video'],
      scanTypes: ['15khz', 'multiformat'],
      priceMax: 150,
      sort: 'nearest',
    },
  },
  {
    name: 'Berlin trip',
    filters: { country: 'DE', lat: 52.52, lng: 13.41, locality: 'Berlin', sort: 'cheapest' },
  },
];

export function listSteps(clients) {
  return SEARCHES.map((search) => ({
    hoursAgo: 60,
    run: () => clients.rgb_rosa.api.post('/saved-searches', search),
  }));
}
