/** A find is favorited and then deleted, which leaves a favorite that says it was removed. */
async function favoriteDeletedFind({ rgb_rosa: collector, tube_theo: logger }) {
  const { data: find } = await logger.api.post('/sets', {
    title: 'Sharp 19 inch in the alley',
    location: { postalCode: '60647', country: 'US' },
  });
  await collector.api.put(`/favorites/${find.id}`, {});
  await logger.api.delete(`/sets/${find.id}`);
}

export function listSteps(clients) {
  return [{ hoursAgo: 30, run: () => favoriteDeletedFind(clients) }];
}
