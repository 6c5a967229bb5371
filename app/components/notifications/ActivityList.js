import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground.js';
import { useActivity, useMarkRead } from '../../service/notifications.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import ActivityRow from './ActivityRow.js';
import PushNotice from './PushNotice.js';

/** The user's notifications. Showing them marks them as read. */
const ActivityList = () => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const query = useActivity({ enabled: isFocused });
  const markRead = useMarkRead();
  // Rows stay highlighted through refetches, until the user leaves the list.
  const [highlightedIds, setHighlightedIds] = useState([]);
  const { items } = query;

  useEffect(() => {
    const unreadIds = items.filter(({ readAt }) => !readAt).map(({ id }) => id);
    if (!isVisible) {
      setHighlightedIds([]);
    } else if (unreadIds.length > 0 && !query.isFetching) {
      setHighlightedIds((ids) => [...ids, ...unreadIds]);
      markRead({ lastNotificationId: items[0].id });
    }
  }, [isVisible, items, markRead, query.isFetching]);

  const renderNotification = ({ item }) => (
    <ActivityRow notification={item} isUnread={!item.readAt || highlightedIds.includes(item.id)} />
  );

  return (
    <PagedList
      query={query}
      renderItem={renderNotification}
      header={<PushNotice />}
      empty={
        <EmptyState
          icon="notifications-outline"
          title="No activity yet"
          hint="New matches, price drops, ending auctions and replies to your finds appear here."
          actionLabel="Saved Searches"
          onAction={() => navigation.navigate('SavedSearches')}
        />
      }
    />
  );
};

export default ActivityList;
