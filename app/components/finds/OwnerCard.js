import { useState } from 'react';
import SetFact from '../sets/SetFact.js';
import ActionSheet from '../ui/ActionSheet.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import { formatPurchase } from './purchaseText.js';
import { DELETE_ACTION, REMOVE_ACTION, SELL_ACTION, useOwnerActions } from './useOwnerActions.js';

function formatFindLocation({ location, locality }) {
  // The offline cache omits `location`.
  if (!location) {
    return locality ?? 'Location saved';
  }
  const { lat, lng, postalCode, place } = location;
  if (lat !== undefined && !place) {
    return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  }
  return postalCode ? `Postal code ${postalCode}` : place;
}

/** What only the set's logger or owner sees, with the actions that only they have. */
const OwnerCard = ({ set, onOpenForm }) => {
  const { createMenuItem, isPending } = useOwnerActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { ownFind, collectionItem } = set;

  const createEditItem = (label, type) => ({
    label,
    icon: 'create-outline',
    onPress: () => onOpenForm(type),
  });

  const menuItems = [
    ownFind && createEditItem('Edit find', 'edit'),
    collectionItem && ownFind?.kind !== 'bought' && createEditItem('Edit purchase', 'acquisition'),
    collectionItem && createMenuItem(SELL_ACTION, set.id),
    collectionItem && createMenuItem(REMOVE_ACTION, set.id),
    ownFind && createMenuItem(DELETE_ACTION, set.id),
  ].filter(Boolean);

  return (
    <Card
      title={ownFind ? 'Your find' : 'Your set'}
      action={
        <Button
          isCompact
          label="Manage"
          icon="create-outline"
          variant="text"
          isLoading={isPending}
          onPress={() => setIsMenuOpen(true)}
        />
      }
    >
      {collectionItem && (
        <SetFact
          icon="albums-outline"
          tone="purple"
          title={formatPurchase(collectionItem)}
          detail="In your collection. The price is private."
        />
      )}
      {ownFind && (
        <SetFact
          icon="lock-closed-outline"
          title={formatFindLocation(ownFind)}
          detail="Others see only the town and a rough pin."
        />
      )}
      <ActionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={set.title}
        actions={menuItems}
      />
    </Card>
  );
};

export default OwnerCard;
