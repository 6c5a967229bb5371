import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext.js';
import { getSavedManifestOptions } from '../../service/savedCatalog/catalogQueries.js';

/** Returns the context of the saved catalog's queries. `manifest` is empty until one is saved. */
export function useSavedCatalog() {
  const queryClient = useQueryClient();
  const { storage } = useDevice();
  const { data: manifest } = useQuery(getSavedManifestOptions({ storage }));
  return { queryClient, storage, manifest };
}
