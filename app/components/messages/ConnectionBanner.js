import { useTheme } from '../../context/ThemeContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import Notice from '../ui/Notice.js';
import OfflineBanner from '../ui/OfflineBanner.js';
import StaleDataBanner from '../ui/StaleDataBanner.js';
import { useConnectedSocket } from './SocketContext.js';

/** Says why sending is disabled, or that the refetch of the thread's `query` has failed. */
const ConnectionBanner = ({ query }) => {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const socket = useConnectedSocket();

  if (!isOnline) {
    return <OfflineBanner message="You can send once you're connected." />;
  }
  if (!socket) {
    return (
      <Notice tone="warning" icon="sync" message="Connecting…" style={tw`rounded-none px-4`} />
    );
  }
  return <StaleDataBanner query={query} />;
};

export default ConnectionBanner;
