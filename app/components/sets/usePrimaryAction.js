import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useMarketplace } from '../../hooks/useMarketplace.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useStartConversation } from '../messages/useStartConversation.js';

/** Returns the `Button` props of the pinned action of `set`, or null when it has none. */
export function usePrimaryAction(set, isEnded) {
  const currentUser = useCurrentUser();
  const marketplace = useMarketplace(set.marketplace);
  const openLink = useOpenLink();
  const startConversation = useStartConversation();

  if (set.externalUrl) {
    return {
      label: `View on ${marketplace.label}`,
      icon: 'open-outline',
      variant: isEnded ? 'secondary' : 'primary',
      onPress: () => openLink(set.externalUrl),
    };
  }
  if (set.loggedBy && set.loggedBy !== currentUser?.id) {
    return {
      label: `Message ${set.logger?.username ?? 'the collector'}`,
      icon: 'chatbubble-ellipses-outline',
      onPress: () => startConversation(set.loggedBy),
    };
  }
  return null;
}
