import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { readSavedManifest, readSavedModels, syncSavedCatalog } from './catalogStorage.js';
import { createCatalogIndex, searchCatalog } from './searchCatalog.js';

const ROOT_KEY = 'savedCatalog';
const LOCAL_OPTIONS = { networkMode: 'always', staleTime: Infinity };

// `context` is `{queryClient, storage}`, and `manifest` too where a query reads models.

/** Runs at launch, and on a reconnect or a return to the foreground once it is stale. */
export function getCatalogSyncOptions({ queryClient, storage }) {
  return {
    queryKey: ['catalogSync'],
    queryFn: async ({ signal }) => {
      await syncSavedCatalog(storage, { signal });
      await queryClient.invalidateQueries({ queryKey: [ROOT_KEY, 'manifest'] });
      return null;
    },
    staleTime: HOUR_MS,
  };
}

export function getSavedManifestOptions({ storage }) {
  return {
    queryKey: [ROOT_KEY, 'manifest'],
    queryFn: () => readSavedManifest(storage),
    ...LOCAL_OPTIONS,
  };
}

/** The cache holds the index only while it is in use, and so not during normal online use. */
function loadIndex({ queryClient, storage, manifest }) {
  return queryClient.fetchQuery({
    queryKey: [ROOT_KEY, 'index', manifest.parts],
    queryFn: async () =>
      createCatalogIndex(await readSavedModels(storage, manifest), manifest.brands),
    ...LOCAL_OPTIONS,
  });
}

export function getLocalSearchOptions(context, search) {
  return {
    queryKey: [ROOT_KEY, 'pages', context.manifest?.parts, search],
    fetchPage: async ({ page }) => searchCatalog(await loadIndex(context), { ...search, page }),
    ...LOCAL_OPTIONS,
  };
}

export function getLocalModelOptions(context, modelId) {
  return {
    queryKey: [ROOT_KEY, 'model', context.manifest?.parts, modelId],
    queryFn: async () => {
      const { entries } = await loadIndex(context);
      return entries.find(({ model }) => model.id === modelId)?.model ?? null;
    },
    ...LOCAL_OPTIONS,
  };
}
