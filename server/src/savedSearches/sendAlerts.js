import { formatMoney } from '@scanline-scout/common/money.js';
import { deleteDevice } from '../push/deviceQueries.js';
import { claimDueDeliveries, insertMissingDeliveries, recordDelivery } from './deliveryQueries.js';

function formatMatchLine({ title, priceCents, currency }) {
  if (priceCents === null) {
    return title;
  }
  return `${priceCents === 0 ? 'Free' : formatMoney(priceCents, currency)} · ${title}`;
}

function buildNotification({ searchId, searchName, matchCount, newestSets }) {
  const lines = newestSets.map(formatMatchLine);
  if (matchCount > newestSets.length) {
    lines.push(`and ${matchCount - newestSets.length} more`);
  }
  return {
    title: `${searchName}: ${matchCount} new ${matchCount === 1 ? 'match' : 'matches'}`,
    body: lines.join('\n'),
    url: `scanlinescout://saved-searches/${searchId}`,
    // When a gateway's response is lost, the retry replaces the first push.
    collapseId: `saved-search-${searchId}`,
  };
}

async function sendAlert({ database, clock, pushSender, logger }, delivery) {
  const { searchId, deviceId, registration } = delivery;
  try {
    const outcome = await pushSender.sendPush(registration, buildNotification(delivery));
    if (outcome === 'unregistered') {
      await deleteDevice(database, deviceId);
    } else {
      await recordDelivery(database, delivery, clock.now());
    }
  } catch (error) {
    logger.warn({ err: error, searchId, deviceId }, 'Push failed and will be retried');
  }
}

export async function sendDueAlerts(services, { signal }) {
  const { database, clock } = services;
  await insertMissingDeliveries(database);
  while (!signal.aborted) {
    const deliveries = await claimDueDeliveries(database, clock.now());
    if (deliveries.length === 0) {
      return;
    }
    await Promise.all(deliveries.map((delivery) => sendAlert(services, delivery)));
  }
}
