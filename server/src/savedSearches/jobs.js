import { deleteOldMatches, matchQueuedSets } from './matching.js';
import { sendDueAlerts } from './sendAlerts.js';

async function matchAndSendAlerts(services, options) {
  await matchQueuedSets(services, options);
  await sendDueAlerts(services, options);
  await deleteOldMatches(services);
}

export const savedSearchJobs = [{ name: 'match-and-send-alerts', run: matchAndSendAlerts }];
