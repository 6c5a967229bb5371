import { readdir } from 'node:fs/promises';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import axios from 'axios';
import { findUserByLogin, updateRole } from '../../server/src/accounts/userQueries.js';
import { createServer } from '../../server/src/createServer.js';
import { createSampleMarketplaces } from '../devServices.js';
import { readDevState, writeDevState } from '../devState.js';
import { createMovableClock } from '../movableClock.js';
import { runAllJobs } from '../runAllJobs.js';
import { TEST_LOGINS } from '../testLogins.js';

const SEEDED_KEY = 'isSeeded';
const STEPS_DIRECTORY = new URL('./steps/', import.meta.url);
// Past ingestion runs give the listings price drops, bids and endings.
const JOB_RUN_HOURS_AGO = [72, 48, 26, 25, 0.5];

async function createTestLogin(
  database,
  baseURL,
  { username, email, password, role, homePostalCode },
) {
  const api = axios.create({ baseURL, proxy: false });
  // An interrupted first start can have created the account already.
  const { data } = (await findUserByLogin(database, username))
    ? await api.post('/auth/login', { login: username, password })
    : await api.post('/auth/signup', { username, email, password });
  api.defaults.headers.common.authorization = `Bearer ${data.token}`;
  await api.patch('/me', { homeCountry: 'US', homePostalCode });
  await updateRole(database, data.user.id, role);
  return { api, userId: data.user.id, token: data.token };
}

/** Each module in `STEPS_DIRECTORY` exports `listSteps`, which returns `{hoursAgo, run}` entries. */
async function loadSteps(services, clients) {
  const steps = JOB_RUN_HOURS_AGO.map((hoursAgo) => ({
    hoursAgo,
    run: () => runAllJobs(services),
  }));
  for (const fileName of await readdir(STEPS_DIRECTORY)) {
    const { listSteps } = await import(new URL(fileName, STEPS_DIRECTORY));
    steps.push(...listSteps(clients, services));
  }
  return steps.sort((a, b) => b.hoursAgo - a.hoursAgo);
}

async function runInPast(clock, { hoursAgo, run }) {
  clock.advanceBy(-hoursAgo * HOUR_MS);
  try {
    return await run();
  } finally {
    clock.advanceBy(hoursAgo * HOUR_MS);
  }
}

/** Replays the last three days on a server of its own, unless the database is seeded already. */
export async function seedDatabase(liveServices, getPhotoUrl) {
  const { database } = liveServices;
  if (await readDevState(database, SEEDED_KEY)) {
    return;
  }
  const clock = createMovableClock();
  const adapters = createSampleMarketplaces({ database, clock, getPhotoUrl });
  const services = { ...liveServices, clock, adapters };
  const app = await createServer(services);
  try {
    const baseURL = await app.listen({ host: '127.0.0.1', port: 0 });
    const clients = {};
    for (const login of TEST_LOGINS) {
      clients[login.username] = await runInPast(clock, {
        hoursAgo: JOB_RUN_HOURS_AGO[0],
        run: () => createTestLogin(database, baseURL, login),
      });
    }
    // Marked before the steps, because repeating them after an interruption would duplicate them.
    await writeDevState(database, SEEDED_KEY, true);
    for (const step of await loadSteps(services, clients)) {
      await runInPast(clock, step);
    }
  } finally {
    await app.close();
  }
}
