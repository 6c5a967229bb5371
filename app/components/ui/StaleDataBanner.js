import { useTheme } from '../../context/ThemeContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import Notice from './Notice.js';
import OfflineBanner from './OfflineBanner.js';

/** Says why the data of `query` may be out of date: no connection, or a failed refetch. */
const StaleDataBanner = ({ query }) => {
  const { tw } = useTheme();
  const isOnline = useIsOnline();

  if (isOnline && query.isRefetchError && !query.isFetching) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message="Couldn't refresh. Showing what was last loaded."
        actionLabel="Try again"
        onAction={() => query.refetch()}
        style={tw`rounded-none px-4`}
      />
    );
  }
  return <OfflineBanner />;
};

export default StaleDataBanner;
