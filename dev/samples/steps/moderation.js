import { uploadPhoto } from '../seedActions.js';

const LOCATION = { postalCode: '60302', country: 'US' };
const PHOTO = {
  design: 'broadcast',
  brand: 'JVC',
  room: 'workshop',
  seed: 71,
  viewIndex: 0,
  size: 'full',
};

/** Two people log the same shop window, and one of them flags the pair. */
async function flagDuplicateFinds({ rgb_rosa: first, tube_theo: second }) {
  const { data: original } = await first.api.post('/sets', {
    title: 'JVC TM-A13SU in a camera shop window',
    venue: 'shop',
    priceCents: 9500,
    location: LOCATION,
    photos: [await uploadPhoto(first.api, PHOTO)],
  });
  const { data: duplicate } = await second.api.post('/sets', {
    title: 'Small JVC monitor',
    location: LOCATION,
  });
  await second.api.post('/reports', {
    targetType: 'set',
    targetId: duplicate.id,
    duplicateOfSetId: original.id,
    reason: 'Duplicate',
    note: 'Same shop. I logged it before I saw the other one.',
  });
}

async function hideComment({ rgb_rosa: reporter, tube_theo: author, mod_morgan: moderator }) {
  const { data: feed } = await author.api.get('/sets', { params: { source: 'marketplace' } });
  const { data: comment } = await author.api.post(`/sets/${feed.items[0].id}/comments`, {
    body: 'You can open these up right after unplugging them, no need to discharge.',
  });
  const { data: report } = await reporter.api.post('/reports', {
    targetType: 'comment',
    targetId: comment.id,
    reason: 'False info',
  });
  await moderator.api.post(`/moderation/reports/${report.id}/actions`, { action: 'hide' });
}

export function listSteps(clients) {
  return [
    { hoursAgo: 60, run: () => flagDuplicateFinds(clients) },
    { hoursAgo: 30, run: () => hideComment(clients) },
  ];
}
