import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useMarketplace } from '../../hooks/useMarketplace.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useStartConversation } from '../messages/useStartConversation.js';

/** Returns the `Button` props of each pinned action of `set`. A merged set can have both. */
export function usePinnedActions(set, isEnded) {
  const currentUser = useCurrentUser();
  const marketplace = useMarketplace(set.marketplace);
  const openLink = useOpenLink();
  const startConversation = useStartConversation();
  const url = set.externalUrl ?? set.url;
  const actions = [];

  if (url) {
    actions.push({
      label: `View on ${set.externalUrl ? marketplace.label : set.urlSiteName}`,
      icon: 'open-outline',
      variant: isEnded ? 'secondary' : 'primary',
      onPress: () => openLink(url),
    });
  }
  if (set.loggedBy && set.loggedBy !== currentUser?.id) {
    actions.push({
      label: `Message ${set.logger?.username ?? 'the collector'}`,
      icon: 'chatbubble-ellipses-outline',
      variant: url ? 'soft' : 'primary',
      onPress: () => startConversation(set.loggedBy, set),
    });
  }
  return actions;
}
