import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useConfig } from '../../context/ConfigContext.js';
import { useDevice } from '../../context/DeviceContext.js';
import { registerForPush } from '../../service/devices.js';
import { NOTIFICATION_SETTINGS_QUERY } from '../../service/notifications.js';
import { selectToken } from '../../store/sessionSlice.js';

const PUSH_STATUS_KEY = ['me', 'pushStatus'];

/** Registers once per session and launch. Until that succeeds, each return to the app tries again. */
export function usePushStatus() {
  const { push } = useDevice();
  const config = useConfig();
  const token = useSelector(selectToken);

  return useQuery({
    queryKey: [...PUSH_STATUS_KEY, token],
    async queryFn({ client }) {
      const { pushPlatforms } = await client.fetchQuery(NOTIFICATION_SETTINGS_QUERY);
      return registerForPush(push, { pushPlatforms, vapidPublicKey: config.vapidPublicKey });
    },
    enabled: Boolean(token && config),
    staleTime: (query) => (query.state.data === 'registered' ? Infinity : 0),
  }).data;
}

/** Returns a function that asks for the notification permission and then registers. */
export function useEnablePush() {
  const { push } = useDevice();
  const queryClient = useQueryClient();

  return async () => {
    await push.requestPermission();
    await queryClient.invalidateQueries({ queryKey: PUSH_STATUS_KEY });
  };
}
