import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useNearestPlace } from '../../hooks/useNearestPlace.js';
import { usePermittedPosition } from '../../hooks/usePermittedPosition.js';
import {
  prefillDeviceOrigin,
  prefillHomeOrigin,
  removeHomeOrigin,
  selectNeedsOrigin,
} from '../../store/filtersSlice.js';

/** Fills in the origin from the profile, or else from the device if location is already granted. */
export function useOriginPrefill() {
  const dispatch = useDispatch();
  const { id: userId, homeCountry, homePostalCode } = useCurrentUser() ?? {};
  const needsOrigin = useSelector(selectNeedsOrigin);
  const { data: position } = usePermittedPosition({ enabled: needsOrigin && !homePostalCode });
  const { data: nearestPlace } = useNearestPlace(needsOrigin ? position : null);

  useEffect(() => {
    const home = { userId, country: homeCountry, postalCode: homePostalCode };
    dispatch(userId ? prefillHomeOrigin(home) : removeHomeOrigin());
  }, [dispatch, userId, homeCountry, homePostalCode]);

  useEffect(() => {
    if (needsOrigin && nearestPlace?.postalCode) {
      dispatch(prefillDeviceOrigin(nearestPlace));
    }
  }, [dispatch, needsOrigin, nearestPlace]);
}
