import { SAMPLE_FINDS } from '../community.js';
import {
  editModel,
  logFind,
  reportComment,
  saveFavoritesAndSearch,
  sendMessages,
} from '../seedActions.js';

export function listSteps(clients) {
  return [
    ...SAMPLE_FINDS.map((find) => ({ hoursAgo: find.hoursAgo, run: () => logFind(clients, find) })),
    { hoursAgo: 69, run: () => editModel(clients) },
    { hoursAgo: 20, run: () => saveFavoritesAndSearch(clients) },
    { hoursAgo: 5, run: () => reportComment(clients) },
    { hoursAgo: 1, run: () => sendMessages(clients) },
  ];
}
