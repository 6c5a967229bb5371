import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { POLLING_QUERY_OPTIONS } from '../../service/queryClient.js';
import { pollSets } from '../../service/sets.js';
import { useViewerOrigin } from './useViewerOrigin.js';

const MountedSetsContext = createContext(null);
export const PollFailureContext = createContext(false);

/** Keeps every card and row of the focused screen current, with one request for all of them. */
export const SetPollingProvider = ({ children }) => {
  const queryClient = useQueryClient();
  const origin = useViewerOrigin();
  const [mountedSets] = useState(() => new Set());

  const listVisibleSetIds = () =>
    [...mountedSets].filter(({ navigation }) => navigation.isFocused()).map(({ setId }) => setId);

  const { isError } = useQuery({
    ...POLLING_QUERY_OPTIONS,
    queryKey: ['polledSets'],
    queryFn: ({ signal }) => pollSets(queryClient, listVisibleSetIds(), { origin, signal }),
  });

  return (
    <MountedSetsContext value={mountedSets}>
      <PollFailureContext value={isError}>{children}</PollFailureContext>
    </MountedSetsContext>
  );
};

/** Includes `setId` in the polls while the caller is mounted. Lists mount only the rows near the viewport. */
export function useSetPolling(setId) {
  const mountedSets = useContext(MountedSetsContext);
  const navigation = useNavigation();

  useEffect(() => {
    const entry = { setId, navigation };
    mountedSets.add(entry);
    return () => {
      mountedSets.delete(entry);
    };
  }, [mountedSets, navigation, setId]);
}
