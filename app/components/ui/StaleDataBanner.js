import { useTheme } from '../../context/ThemeContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import Notice from './Notice.js';
import OfflineBanner from './OfflineBanner.js';

/**
 * Says why the data of `query` may be out of date: no connection, or a failed refetch. With
 * `hasFallbackData`, the screen shows an older copy until `query` has loaded.
 */
const StaleDataBanner = ({ query, hasFallbackData = false }) => {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  // This stays true during a retry, which would otherwise move the content up and down.
  const hasFailed = query.data
    ? query.isRefetchError
    : hasFallbackData && query.errorUpdateCount > 0;

  if (isOnline && hasFailed) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message="Couldn't refresh. Showing what was last loaded."
        actionLabel={query.isFetching ? 'Trying…' : 'Try again'}
        onAction={() => query.refetch()}
        style={tw`rounded-none px-4`}
      />
    );
  }
  return <OfflineBanner />;
};

export default StaleDataBanner;
