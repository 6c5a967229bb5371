import { recordAuctionReminders } from './favoriteAlerts.js';
import { processSetChanges } from './setChanges.js';

export const alertJobs = [
  { name: 'process-set-changes', run: processSetChanges, channel: 'set_changes' },
  { name: 'record-auction-reminders', run: recordAuctionReminders },
];
