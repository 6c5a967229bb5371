import { useUnreadMessageCount } from '../../service/conversations.js';
import { useUnreadActivityCount } from '../../service/notifications.js';

/** The number on the Inbox tab. */
export function useUnreadCount() {
  return useUnreadMessageCount() + useUnreadActivityCount();
}
