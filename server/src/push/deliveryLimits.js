import { HOUR_MS, SECOND_MS } from '@scanline-scout/common/durations.js';

export const GATEWAY_TIMEOUT_MS = 10 * SECOND_MS;

/** How long a gateway holds a push for a phone that is offline. */
export const PUSH_TTL_SECONDS = (24 * HOUR_MS) / SECOND_MS;
