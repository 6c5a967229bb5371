import { useQuery } from '@tanstack/react-query';
import { getCatalogSyncOptions } from '../../service/savedCatalog/catalogQueries.js';
import { useSavedCatalog } from './useSavedCatalog.js';

/** Keeps the phone's copy of the catalog current while the app is in use. */
const CatalogSync = () => {
  useQuery(getCatalogSyncOptions(useSavedCatalog()));
  return null;
};

export default CatalogSync;
