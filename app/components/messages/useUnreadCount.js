import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { fetchUnreadCount } from '../../service/conversations.js';
import { selectIsSignedIn } from '../../store/sessionSlice.js';
import { UNREAD_COUNT_KEY } from './messageCache.js';

export function useUnreadCount() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const { data: unreadCount = 0 } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: fetchUnreadCount,
    enabled: isSignedIn,
  });
  return isSignedIn ? unreadCount : 0;
}
