import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { configureApiClient } from '../service/apiClient.js';
import { createQueryClient } from '../service/queryClient.js';
import { createPersistOptions } from '../service/queryPersistence.js';
import { restoreServerClock } from '../service/serverClock.js';
import { selectToken } from '../store/sessionSlice.js';
import { loadPersistedStore } from '../store/store.js';

async function loadServices(apiUrl, storage) {
  const [store] = await Promise.all([loadPersistedStore(storage), restoreServerClock(storage)]);
  configureApiClient({ baseUrl: apiUrl, getToken: () => selectToken(store.getState()) });
  return { store, queryClient: createQueryClient(), persistOptions: createPersistOptions(storage) };
}

/** Returns `{store, queryClient, persistOptions}`, or null while saved state is loading. */
export function useAppServices(apiUrl, device) {
  const [services, setServices] = useState(null);

  useEffect(() => {
    loadServices(apiUrl, device.storage).then(setServices);
  }, [apiUrl, device]);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => device.connectivity.subscribe(setOnline));
  }, [device]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      // 'inactive' is Face ID, Control Center or a system prompt over a visible app.
      if (state !== 'inactive') {
        focusManager.setFocused(state === 'active');
      }
    });
    return () => subscription.remove();
  }, []);

  return services;
}
