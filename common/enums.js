export const SET_TYPES = ['tv', 'broadcast', 'computer', 'arcade', 'other'];
export const SET_SOURCES = ['marketplace', 'community'];
export const VENUES = ['curb', 'shop', 'online'];
export const CONDITIONS = ['working', 'untested', 'for_parts'];
export const SCAN_TYPES = ['15khz', 'multiformat', 'upscaling', '31khz'];
export const REPORT_TARGET_TYPES = ['comment', 'message', 'set', 'entry', 'revision', 'user'];

/** The `shipsTo` entry that stands for every country. */
export const SHIPS_WORLDWIDE = '*';
