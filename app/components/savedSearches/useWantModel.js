import { ANY_RADIUS } from '@scanline-scout/common/schemas/filters.js';
import { MAX_SEARCH_NAME_LENGTH } from '@scanline-scout/common/schemas/savedSearches.js';
import { useRef } from 'react';
import { useErrorToast, useToast } from '../../context/ToastContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import {
  createSavedSearch,
  deleteSavedSearch,
  fetchSavedSearches,
  updateSavedSearch,
  useSavedSearchMutation,
  useSavedSearches,
} from '../../service/savedSearches.js';
import { createRandomId } from '../../utils/randomId.js';
import { useEnablePush } from '../notifications/usePushStatus.js';

const MODEL_SEARCH_KEYS = ['modelId', 'modelName', 'country', 'radiusMi'];

/** Finds the search for `model` and nothing else. A narrower one is the user's own work. */
function findModelSearch(searches, model) {
  return searches.find(
    ({ filters }) =>
      filters.modelId === model.id &&
      Object.keys(filters).every((key) => MODEL_SEARCH_KEYS.includes(key)),
  );
}

/** Returns `{isWanted, isPending, toggleWanted}` for an alert on `model` at any distance. */
export function useWantModel(model) {
  const runSignedIn = useSignInGate();
  const enablePush = useEnablePush();
  const showToast = useToast();
  const onError = useErrorToast();
  const clientIdRef = useRef(null);
  const search = findModelSearch(useSavedSearches().items, model);
  const isWanted = search?.alertsOn === true;

  const saveAlert = async ({ homeCountry: country }) => {
    // The list on screen is empty for a guest who has only just signed in.
    const storedSearch = findModelSearch((await fetchSavedSearches()).items, model);
    if (storedSearch) {
      await updateSavedSearch(storedSearch.id, { alertsOn: true });
    } else {
      const name = `${model.brand} ${model.modelNumber}`.slice(0, MAX_SEARCH_NAME_LENGTH);
      const filters = { modelId: model.id, modelName: name, country, radiusMi: ANY_RADIUS };
      clientIdRef.current ??= createRandomId();
      await createSavedSearch({ clientId: clientIdRef.current, name, filters, alertsOn: true });
    }
    clientIdRef.current = null;
    showToast("We'll tell you when one turns up, at any distance.");
    enablePush();
  };
  const deleteAlert = (searchId) => {
    // After a lost reply the clientId is still set, and would bring back only the deleted search.
    clientIdRef.current = null;
    return deleteSavedSearch(searchId);
  };
  const saveMutation = useSavedSearchMutation(saveAlert, { onError });
  const deleteMutation = useSavedSearchMutation(deleteAlert, { onError });

  return {
    isWanted,
    isPending: saveMutation.isPending || deleteMutation.isPending,
    toggleWanted: () =>
      isWanted ? deleteMutation.mutate(search.id) : runSignedIn(saveMutation.mutate),
  };
}
