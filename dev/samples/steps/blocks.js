import { randomUUID } from 'node:crypto';

const USERNAME = 'flipper_fred';

/** A comment that everyone sees except the collector who has blocked its author. */
async function blockCommenter({ rgb_rosa: { api } }) {
  const { data: session } = await api.post('/auth/signup', {
    username: USERNAME,
    email: `${USERNAME}@example.com`,
    password: randomUUID(),
  });
  const { data: feed } = await api.get('/sets', { params: { source: 'marketplace' } });
  await api.post(
    `/sets/${feed.items[0].id}/comments`,
    { body: 'Too late, I buy all of these. Make me an offer.' },
    { headers: { authorization: `Bearer ${session.token}` } },
  );
  await api.put(`/blocks/${session.user.id}`);
}

export function listSteps(clients) {
  return [{ hoursAgo: 28, run: () => blockCommenter(clients) }];
}
