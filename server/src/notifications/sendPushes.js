import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { deleteDevice } from '../push/deviceQueries.js';
import {
  claimDueDeliveries,
  findNextAttemptTime,
  finishDeliveries,
  readPushableNotifications,
} from './deliveryQueries.js';
import { describeNotification } from './describeNotification.js';

const MAX_CONCURRENT_CALLS = 100;
// A gateway call that takes longer stops counting toward the limit, so it holds up no other.
const SLOW_CALL_MS = 500;
// How often new deliveries are claimed while only earlier calls keep the job running.
const POLL_INTERVAL_MS = 100;

function waitAtMost(promise, timeoutMs) {
  return Promise.race([promise, sleep(timeoutMs, null, { ref: false })]);
}

/** Returns `{id, pushedAt}` for a delivery that is finished, or null when it must be retried. */
async function sendPush({ database, clock, pushSender, logger }, delivery, notification) {
  const { id, deviceId, notificationId, registration } = delivery;
  if (!notification || !pushSender.platforms.includes(registration.platform)) {
    return { id };
  }
  try {
    const push = describeNotification(notification, clock.now());
    // A push replaces the last one for the same screen, so a repeated attempt shows once.
    const outcome = await pushSender.sendPush(registration, { ...push, collapseId: push.url });
    if (outcome === 'unregistered') {
      await deleteDevice(database, deviceId);
      return { id };
    }
    return { id, pushedAt: clock.now() };
  } catch (error) {
    logger.warn({ err: error, notificationId, deviceId }, 'Push failed and will be retried');
    return null;
  }
}

/** Sends every due delivery, and returns when all of their gateway calls have ended. */
export async function sendDuePushes(services, { signal }) {
  const { database, clock } = services;
  const limitCalls = pLimit(MAX_CONCURRENT_CALLS);
  const pendingCalls = new Set();
  const finishedDeliveries = [];

  /** Resolves when the call has started. */
  function startCall(delivery, notification) {
    return new Promise((resolveStart) => {
      limitCalls(() => {
        const call = sendPush(services, delivery, notification).then((finishedDelivery) => {
          pendingCalls.delete(call);
          if (finishedDelivery) {
            finishedDeliveries.push(finishedDelivery);
          }
        });
        pendingCalls.add(call);
        resolveStart();
        return waitAtMost(call, SLOW_CALL_MS);
      });
    });
  }

  async function startCalls(deliveries) {
    const ids = deliveries.map((delivery) => delivery.notificationId);
    const notifications = await readPushableNotifications(database, ids, clock.now());
    await Promise.all(
      deliveries.map((delivery) => startCall(delivery, notifications.get(delivery.notificationId))),
    );
  }

  try {
    while (!signal.aborted) {
      const deliveries = await claimDueDeliveries(database, clock.now());
      if (deliveries.length > 0) {
        await startCalls(deliveries);
      } else if (pendingCalls.size > 0) {
        await waitAtMost(Promise.all(pendingCalls), POLL_INTERVAL_MS);
      } else {
        break;
      }
      await finishDeliveries(database, finishedDeliveries.splice(0));
    }
  } finally {
    await Promise.all(pendingCalls);
    await finishDeliveries(database, finishedDeliveries);
  }
  const nextAttemptTime = await findNextAttemptTime(database);
  // A due row that is still here is locked by another transaction, so it is not polled any faster.
  return (
    nextAttemptTime && { nextRunDelayMs: Math.max(POLL_INTERVAL_MS, nextAttemptTime - clock.now()) }
  );
}
