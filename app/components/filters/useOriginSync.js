import { roundCoordinates } from '@scanline-scout/common/distance.js';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useNearestPlace } from '../../hooks/useNearestPlace.js';
import { usePermittedPosition } from '../../hooks/usePermittedPosition.js';
import { getProfileHome } from '../../service/home.js';
import {
  prefillDeviceOrigin,
  selectFiltersUserId,
  selectNeedsOrigin,
  syncAccount,
} from '../../store/filtersSlice.js';

// The keys of these queries hold a search or a place.
const SEARCH_QUERY_ROOTS = ['sets', 'map', 'place'];

/** Takes the home from the profile, and forgets a user's searches and places when they leave. */
export function useAccountSync() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const filtersUserId = useSelector(selectFiltersUserId);
  const previousUserIdRef = useRef(filtersUserId);

  useEffect(() => {
    dispatch(syncAccount(user && { userId: user.id, home: getProfileHome(user) }));
  }, [dispatch, user]);

  useEffect(() => {
    if (previousUserIdRef.current && previousUserIdRef.current !== filtersUserId) {
      queryClient.removeQueries({
        predicate: (query) =>
          SEARCH_QUERY_ROOTS.includes(query.queryKey[0]) && query.getObserversCount() === 0,
      });
    }
    previousUserIdRef.current = filtersUserId;
  }, [queryClient, filtersUserId]);
}

/** Gives a search without an origin the phone's position, if location is already granted. */
export function useDeviceOriginPrefill() {
  const dispatch = useDispatch();
  const needsOrigin = useSelector(selectNeedsOrigin);
  const { data: position } = usePermittedPosition({ enabled: needsOrigin });
  const { data: place } = useNearestPlace(needsOrigin ? position : null);

  useEffect(() => {
    if (needsOrigin && place) {
      const { country, postalCode, locality } = place;
      const origin = postalCode ? { postalCode } : { ...roundCoordinates(position), locality };
      dispatch(prefillDeviceOrigin({ country, ...origin }));
    }
  }, [dispatch, needsOrigin, place, position]);
}
