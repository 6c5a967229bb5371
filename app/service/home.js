import { useStore } from 'react-redux';
import { setHome } from '../store/filtersSlice.js';
import { selectIsSignedIn, updateUser } from '../store/sessionSlice.js';
import { getOrigin } from '../utils/filters.js';
import { apiClient } from './apiClient.js';

export function getProfileHome({ homeCountry, homePostalCode, homeLat, homeLng, homeLocality }) {
  return getOrigin({
    country: homeCountry,
    postalCode: homePostalCode,
    lat: homeLat,
    lng: homeLng,
    locality: homeLocality,
  });
}

async function saveProfileHome({ country, postalCode = null, lat, lng, locality }) {
  const { data } = await apiClient.patch('/me', {
    homeCountry: country,
    homePostalCode: postalCode,
    homeLat: lat,
    homeLng: lng,
    homeLocality: locality,
  });
  return data;
}

/** Returns `saveHome(origin)`, which stores the home on the phone and in any signed-in profile. */
export function useSaveHome() {
  const store = useStore();
  return async (origin) => {
    if (selectIsSignedIn(store.getState())) {
      store.dispatch(updateUser(await saveProfileHome(getOrigin(origin))));
    }
    store.dispatch(setHome(origin));
  };
}
