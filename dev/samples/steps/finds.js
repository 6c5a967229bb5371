import { uploadPhoto } from '../seedActions.js';

async function shareLink({ tube_theo: { api } }) {
  await api.post('/sets', {
    title: '27" JVC D-Series, seller says it has component',
    venue: 'online',
    url: 'https://www.facebook.com/marketplace/item/1000000000000001/',
    priceCents: 6000,
    notes: 'Not mine. Listed as a plain old TV, so it may go fast.',
    location: { place: 'Oak Park, IL', country: 'US' },
  });
}

async function logPrivateSet({ rgb_rosa: { api } }) {
  const photo = { design: 'broadcast', brand: 'Sony', room: 'workshop', seed: 31 };
  await api.post('/sets', {
    kind: 'bought',
    isPrivate: true,
    title: 'Sony BVM-20F1U',
    photos: [await uploadPhoto(api, { ...photo, viewIndex: 0, size: 'full' })],
    pricePaidCents: 140_000,
    serialNumber: '2004117',
    manufacturedOn: '1998-03',
    itemCondition: 'Bright, no burn-in',
    hours: 31_400,
    repairNotes: 'Recapped the deflection board.',
  });
}

export function listSteps(clients) {
  return [
    { hoursAgo: 40, run: () => logPrivateSet(clients) },
    { hoursAgo: 9, run: () => shareLink(clients) },
  ];
}
