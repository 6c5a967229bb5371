import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { SignInGateContext } from '../../hooks/useSignInGate.js';
import { setUnauthorizedHandler } from '../../service/apiClient.js';
import { createSignInGate } from '../../service/session/signInGate.js';
import { useFavoritesPrefetch } from '../favorites/useFavoriteList.js';
import { useProfileRefresh } from './useProfileRefresh.js';
import {
  usePendingRevocations,
  usePrivateQuerySync,
  useSavedSession,
} from './useSessionEffects.js';

const RestoredSession = ({ navigator, children }) => {
  const store = useStore();
  const [gate] = useState(() => createSignInGate({ store, navigator }));
  useProfileRefresh();
  usePrivateQuerySync();
  usePendingRevocations();
  useFavoritesPrefetch();

  useEffect(() => {
    setUnauthorizedHandler(gate.handleUnauthorized);
    return () => setUnauthorizedHandler(null);
  }, [gate]);

  return <SignInGateContext value={gate.runSignedIn}>{children}</SignInGateContext>;
};

/** Renders `children` once the saved session is known, so that no screen starts as a guest's. */
const SessionProvider = (props) => {
  const isRestored = useSavedSession();

  return isRestored ? <RestoredSession {...props} /> : null;
};

export default SessionProvider;
