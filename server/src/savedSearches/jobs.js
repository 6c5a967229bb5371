import { deleteOldMatches, deleteOutOfRangeMatches, matchQueuedSets } from './matching.js';
import { sendDueAlerts } from './sendAlerts.js';

async function matchAndSendAlerts(services, options) {
  await matchQueuedSets(services, options);
  await deleteOutOfRangeMatches(services);
  await sendDueAlerts(services, options);
  await deleteOldMatches(services);
}

export const savedSearchJobs = [{ name: 'match-and-send-alerts', run: matchAndSendAlerts }];
