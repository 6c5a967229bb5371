import { readArray } from '../core/fields.js';
import { createInvalidResponseError, isNotFoundError } from '../core/marketplaceError.js';
import { normalizeItem, readState } from './normalize.js';

const ITEM_PATH = '/buy/browse/v1/item';
const NOT_FOUND_API_CODES = ['11001', '11002'];
const STATE_PRECEDENCE = ['live', 'sold', 'ended'];

/** A listing with variations is live while any of them is, at the lowest price among those. */
function compareVariations(first, second) {
  return (
    STATE_PRECEDENCE.indexOf(first.state) - STATE_PRECEDENCE.indexOf(second.state) ||
    first.priceCents - second.priceCents
  );
}

/** Returns the adapter's `fetchDetail` function. */
export function createDetailFetcher(apiClient, siteCountry) {
  async function fetchItems(externalId, context) {
    if (!context.hasVariations) {
      const url = apiClient.buildUrl(`${ITEM_PATH}/${encodeURIComponent(externalId)}`);
      return [await apiClient.getJson(url, context)];
    }
    const url = apiClient.buildUrl(`${ITEM_PATH}/get_items_by_item_group`, {
      item_group_id: externalId.split('|')[1],
    });
    return readArray((await apiClient.getJson(url, context)).items);
  }

  return async function fetchDetail(externalId, { now = new Date(), ...context }) {
    let items;
    try {
      items = await fetchItems(externalId, context);
    } catch (error) {
      if (isNotFoundError(error) || NOT_FOUND_API_CODES.includes(error.apiCode)) {
        return { externalId, state: 'ended' };
      }
      throw error;
    }
    if (items.length === 0 || items.some((item) => !item.itemId)) {
      throw createInvalidResponseError(`eBay response for item ${externalId} has no itemId`);
    }
    const details = items.map((item) => ({
      ...normalizeItem(item, siteCountry),
      externalId,
      state: readState(item, now.getTime()),
    }));
    return details.sort(compareVariations)[0];
  };
}
