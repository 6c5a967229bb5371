import { useIsOnline } from '../../hooks/useIsOnline.js';
import { getErrorMessage } from '../../service/apiClient.js';
import EmptyState from './EmptyState.js';
import Spinner from './Spinner.js';

// Retrying cannot change these statuses.
const PERMANENT_ERRORS = {
  403: { icon: 'lock-closed-outline', title: 'Not allowed' },
  404: { icon: 'television-classic-off', title: 'No longer here' },
};

/** Shows why `query` has no data yet: offline, failed or loading. */
const QueryFallback = ({ query, loading = <Spinner /> }) => {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You're offline"
        hint="This will load as soon as you're connected again."
      />
    );
  }
  if (!query.isError || query.isFetching) {
    return loading;
  }
  const hint = getErrorMessage(query.error);
  const permanentError = PERMANENT_ERRORS[query.error.status];
  if (permanentError) {
    return <EmptyState {...permanentError} hint={hint} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="That didn't load"
      hint={hint}
      actionLabel="Try again"
      onAction={query.refetch}
    />
  );
};

export default QueryFallback;
