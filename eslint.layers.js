// From top to bottom. A folder imports only from the rows below its own.

export const SERVER_LAYERS = [
  ['jobs', 'startup'],
  ['accountDeletion', 'deployment', 'moderation'],
  ['alerts', 'collectionFiles', 'reports', 'setDetail'],
  ['comments', 'conversations', 'favorites', 'ingestion', 'merges', 'savedSearches'],
  ['finds', 'listings'],
  ['feed', 'models', 'notifications'],
  ['realtime', 'sets'],
  ['accounts', 'mail', 'media', 'points', 'push', 'sites', 'titles'],
  ['places'],
  ['http'],
  ['database'],
];

export const COMPONENT_LAYERS = [
  ['navigation'],
  ['account', 'collection', 'feed', 'map', 'setDetail'],
  ['about', 'comments', 'filters', 'finds'],
  ['catalog', 'messages'],
  ['favorites', 'moderation', 'savedSearches'],
  ['notifications'],
  ['people', 'revisions', 'sets'],
  ['ui'],
];
