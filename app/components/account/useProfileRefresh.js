import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { fetchProfile } from '../../service/accounts.js';
import { selectIsSignedIn, updateUser } from '../../store/sessionSlice.js';

export const PROFILE_QUERY_KEY = ['me', 'profile'];

/** Copies the server's profile into the session. Its 401 also detects a token that has expired. */
export function useProfileRefresh() {
  const dispatch = useDispatch();
  const { data: profile } = useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: fetchProfile,
    enabled: useSelector(selectIsSignedIn),
  });

  useEffect(() => {
    if (profile) {
      dispatch(updateUser(profile));
    }
  }, [dispatch, profile]);
}
