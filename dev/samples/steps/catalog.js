import { ingestionJobs } from '../../../server/src/ingestion/jobs.js';
import { runJobs } from '../../runAllJobs.js';
import { createStandInMarketplace } from '../../standInMarketplace.js';

const MODEL_NUMBER = 'PVM-20M2U';
const LISTED_DAYS_AGO = 150;
const PAST_LISTINGS = [
  { endedDaysAgo: 140, state: 'sold', dollars: 700, text: 'RGB monitor from an edit suite' },
  { endedDaysAgo: 118, state: 'ended', dollars: 1100, text: 'Trinitron CRT, recapped' },
  { endedDaysAgo: 90, state: 'sold', dollars: 825, text: '20" broadcast monitor' },
  { endedDaysAgo: 71, state: 'sold', dollars: 150, text: 'CRT monitor for parts' },
  { endedDaysAgo: 52, state: 'sold', dollars: 775, text: 'color video monitor, tested' },
  { endedDaysAgo: 31, state: 'ended', dollars: 1250, text: 'CRT monitor, low hours' },
  { endedDaysAgo: 12, state: 'sold', dollars: 900, text: '600 TVL studio monitor' },
];

/** Runs one ingestion as it would have been `daysAgo`, with the photos of a current sample. */
async function ingestPastListings(services, daysAgo) {
  const [marketplace] = services.adapters;
  const samples = await marketplace.fetchListings();
  const templates = samples.filter(({ title }) => title.includes('Sony PVM'));
  const listings = PAST_LISTINGS.map(({ endedDaysAgo, state, dollars, text }, index) => {
    const { externalUrl, photos, thumbnailUrl, location } = templates[index % templates.length];
    return {
      externalId: `past-${index}`,
      externalUrl,
      title: `Sony ${MODEL_NUMBER} ${text}`,
      priceCents: dollars * 100,
      currency: 'USD',
      photos,
      thumbnailUrl,
      location,
      state: endedDaysAgo >= daysAgo ? state : undefined,
    };
  });
  const adapters = [createStandInMarketplace(marketplace.name, () => ({ listings }))];
  await runJobs({ ...services, adapters }, ingestionJobs);
}

/** Hiding this report leaves the spam in the later edit, which shows the strike sheet. */
async function reportCoveredSpam({ tube_theo: spammer, rgb_rosa: editor }) {
  const { data } = await editor.api.get('/models', { params: { query: 'KV-27FS120' } });
  const [{ id, notes }] = data.items;
  const { data: model } = await spammer.api.put(`/models/${id}`, {
    notes: `${notes} I pay cash for these, message me first.`,
  });
  await editor.api.put(`/models/${id}`, {
    notes: `${model.notes} The geometry is adjusted in the service menu.`,
  });
  await editor.api.post('/reports', {
    targetType: 'revision',
    targetId: model.revisions[0].id,
    reason: 'Spam',
  });
}

export function listSteps(clients, services) {
  const runDaysAgo = [LISTED_DAYS_AGO, ...PAST_LISTINGS.map((listing) => listing.endedDaysAgo)];
  return [
    ...runDaysAgo.map((daysAgo) => ({
      hoursAgo: daysAgo * 24,
      run: () => ingestPastListings(services, daysAgo),
    })),
    { hoursAgo: 7, run: () => reportCoveredSpam(clients) },
  ];
}
