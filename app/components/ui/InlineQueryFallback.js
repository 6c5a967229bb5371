import { useIsOnline } from '../../hooks/useIsOnline.js';
import { getErrorMessage } from '../../service/apiClient.js';
import Notice from './Notice.js';
import Spinner from './Spinner.js';

/** A compact `QueryFallback`, for one section of a screen. */
const InlineQueryFallback = ({ query, onRetry = query.refetch }) => {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message="This will load when you're back online."
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <Notice
        message={getErrorMessage(query.error)}
        actionLabel="Try again"
        onAction={() => onRetry()}
      />
    );
  }
  return <Spinner size="small" />;
};

export default InlineQueryFallback;
