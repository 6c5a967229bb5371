import { createHash } from 'node:crypto';
import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import { groupByKey } from '../groupByKey.js';

function hashValues(values) {
  return createHash('sha256').update(JSON.stringify(values)).digest('base64url');
}

/** What tells two sets of one name apart. A spreadsheet may have dropped a serial's leading zeros. */
function getUnitKey({ serialNumber, acquiredOn, pricePaidCents }) {
  return serialNumber
    ? getNameKey(serialNumber).replace(/^0+/, '')
    : `${acquiredOn} ${pricePaidCents}`;
}

function hashIdentity(item) {
  return hashValues([getNameKey(item.title), getUnitKey(item)]);
}

/** Adds the hashes by which a row is known again, whichever way its columns are assigned. */
export function addRowHashes(item) {
  return {
    ...item,
    cellsHash: hashValues(item.cells.filter(Boolean).sort()),
    identityHash: hashIdentity(item),
  };
}

// From the most to the least certain. A copied row of an export has its original's id.
const KEY_GETTERS = [
  (item) => item.itemId && `${item.itemId} ${hashIdentity(item)}`,
  (item) => item.cellsHash,
  (item) => item.itemId,
  (item) => item.identityHash,
  hashIdentity,
  (item) => item.modelId && `${item.modelId} ${getUnitKey(item)}`,
];

/**
 * Returns the `fileItems` that are none of `storedItems`. A stored item accounts for one row only,
 * so two equal rows stay two sets.
 */
export function listNewItems(fileItems, storedItems) {
  const unmatchedItems = new Set(storedItems);
  let newItems = fileItems;
  for (const getKey of KEY_GETTERS) {
    const candidatesByKey = groupByKey([...unmatchedItems], getKey);
    newItems = newItems.filter((item) => {
      const key = getKey(item);
      const match = key && candidatesByKey.get(key)?.pop();
      unmatchedItems.delete(match);
      return !match;
    });
  }
  return newItems;
}
