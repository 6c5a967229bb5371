import assert from 'node:assert/strict';
import fc from 'fast-check';
import { SEED } from './malformedValues.js';
import { formatMutation, listMutations, serializeRequest } from './mutations.js';

export const ROLES = ['guest', 'collector', 'moderator'];

const ALLOWED_ROLES_BY_ACCESS = {
  public: ROLES,
  user: ['collector', 'moderator'],
  moderator: ['moderator'],
};
// A sample per valid request keeps `npm test` short. FAULT_MUTATIONS=Infinity sends them all.
const MAX_MUTATION_COUNT = Number(process.env.FAULT_MUTATIONS ?? 120);
const REFUSED_ROLE_MUTATION_COUNT = 5;
const CONCURRENT_COPY_COUNT = 4;
const REPLY_TIMEOUT_MS = 60_000;
const EARLY_REFUSAL_PATTERN =
  /^{"error":"(invalid_input|bad_request|not_found|unauthorized|forbidden)"/;
// The API's error, or a web page's.
const ERROR_SHAPE_PATTERN = /^{"error":"[a-z_]+","message":"|^<!doctype html>/;
const INTERNAL_DETAIL_PATTERN = /\.js:\d+|node_modules|FST_ERR|call stack|is not a function/;

export async function sendRequest({ server, user, role }, route, request, mutation) {
  const sessionHeaders =
    role === 'guest' ? {} : { authorization: `Bearer ${request.token ?? user.token}` };
  const { path, headers, body } = serializeRequest(
    route.url,
    { ...request, headers: sessionHeaders },
    mutation,
  );
  const response = await fetch(server.url + path, {
    method: route.method,
    headers,
    body,
    signal: AbortSignal.timeout(REPLY_TIMEOUT_MS),
  });
  return { status: response.status, ok: response.ok, text: await response.text() };
}

/** A 429 is not acceptable, because the input would not have reached the route. */
function isAcceptableReply({ ok, status, text }) {
  if (ok) {
    return true;
  }
  const hasErrorShape = ERROR_SHAPE_PATTERN.test(text);
  return status < 500 && status !== 429 && hasErrorShape && !INTERNAL_DETAIL_PATTERN.test(text);
}

/** Each mutation goes to one of the allowed roles. A role that the route refuses gets a few. */
function selectMutations(request, allowedRoles, role) {
  const mutations = listMutations(request);
  const sampleSize = Math.min(mutations.length, MAX_MUTATION_COUNT);
  const samples = fc.shuffledSubarray(mutations, { minLength: sampleSize, maxLength: sampleSize });
  const [shuffled] = fc.sample(samples, { seed: SEED, numRuns: 1 });
  return allowedRoles.includes(role)
    ? shuffled.filter((_mutation, index) => allowedRoles[index % allowedRoles.length] === role)
    : shuffled.slice(0, REFUSED_ROLE_MUTATION_COUNT);
}

/** Sends one valid request several times at once, and returns the unacceptable replies. */
export async function sendConcurrentCopies(scenario, route, buildRequest) {
  const request = await buildRequest(scenario);
  const replies = await Promise.all(
    Array.from({ length: CONCURRENT_COPY_COUNT }, () => sendRequest(scenario, route, request)),
  );
  return replies.filter((reply) => !isAcceptableReply(reply));
}

/** Sends mutations of a valid request as `scenario.role`, and describes each unacceptable reply. */
export async function sendMutations(scenario, route, buildRequest) {
  const { role } = scenario;
  const allowedRoles = ALLOWED_ROLES_BY_ACCESS[route.access];
  let request = await buildRequest(scenario);
  let isRequestConsumed = false;

  async function sendNextRequest(mutation) {
    if (isRequestConsumed) {
      request = await buildRequest(scenario);
    }
    const reply = await sendRequest(scenario, route, request, mutation).catch((error) => ({
      text: String(error.cause ?? error),
    }));
    // A write can consume the request's rows, such as a photo, a challenge or the row that it deletes.
    isRequestConsumed = route.method !== 'GET' && !EARLY_REFUSAL_PATTERN.test(reply.text);
    return reply;
  }

  if (allowedRoles.includes(role)) {
    const { ok, status, text } = await sendNextRequest();
    const hasExpectedStatus = status !== undefined && status === request.expectedStatus;
    assert.ok(ok || hasExpectedStatus, `Valid request as ${role}: ${text}`);
  }

  const failures = [];
  for (const mutation of selectMutations(request, allowedRoles, role)) {
    const reply = await sendNextRequest(mutation);
    if (!isAcceptableReply(reply)) {
      failures.push(
        `${role} ${formatMutation(mutation)}: ${reply.status} ${reply.text.slice(0, 100)}`,
      );
    }
  }
  return failures;
}
