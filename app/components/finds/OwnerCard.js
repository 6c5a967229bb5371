import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { formatCalendarDate } from '../../utils/dates.js';
import SetFact from '../sets/SetFact.js';
import ActionSheet from '../ui/ActionSheet.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Text from '../ui/Text.js';
import SetPrivacySwitch from './SetPrivacySwitch.js';
import { ITEM_DETAILS } from './itemDetails.js';
import {
  REMOVE_ACTION,
  SELL_ACTION,
  createDeleteFindAction,
  createEntryAction,
} from './ownerActions.js';
import { describePrecision, formatLocation } from './placeText.js';
import { formatPurchase } from './purchaseText.js';
import { useOwnerActions } from './useOwnerActions.js';

function listFacts({ ownFind, collectionItem, ownSale, visibility }) {
  // The offline cache omits `location`.
  const location = ownFind?.location;
  const purchase = collectionItem && formatPurchase(collectionItem);
  return [
    collectionItem && {
      icon: 'albums-outline',
      tone: 'purple',
      title: purchase ?? 'In your collection',
      detail: purchase && 'In your collection. The price is private.',
    },
    ...(collectionItem?.otherPurchases ?? []).map((item) => ({
      icon: 'albums-outline',
      title: formatPurchase(item) ?? 'Another purchase',
      detail: 'From a duplicate that was merged into this set.',
    })),
    ownSale && { icon: 'cash-outline', title: `You sold it · ${formatCalendarDate(ownSale.date)}` },
    location && {
      icon: 'lock-closed-outline',
      title: formatLocation(location),
      detail: visibility === 'public' ? describePrecision(location.precision) : null,
    },
  ].filter(Boolean);
}

/** What only the set's logger or owner sees, with the actions that only they have. */
const OwnerCard = ({ set, onOpenForm }) => {
  const { tw } = useTheme();
  const { createMenuItem, isPending } = useOwnerActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { ownFind, collectionItem, ownSale } = set;
  const isBoughtFind = ownFind?.kind === 'bought';
  const details = Object.entries(ITEM_DETAILS).filter(([name]) => collectionItem?.[name] != null);

  const createEditItem = (label, type) => ({
    label,
    icon: 'create-outline',
    onPress: () => onOpenForm(type),
  });

  const menuItems = [
    ownFind && createEditItem('Edit find', 'edit'),
    collectionItem && !isBoughtFind && createEditItem('Edit purchase', 'acquisition'),
    collectionItem && createMenuItem(SELL_ACTION, set.id),
    ownSale && createMenuItem(createEntryAction('sale', ownSale.eventId), set.id),
    collectionItem && createMenuItem(REMOVE_ACTION, set.id),
    ownFind && createMenuItem(createDeleteFindAction(ownFind), set.id),
  ].filter(Boolean);

  return (
    <Card
      testID="owner-card"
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
      {listFacts(set).map((fact, index) => (
        <SetFact key={index} {...fact} />
      ))}
      {details.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {details.map(([name, { label, formatValue }]) => (
            <View
              key={name}
              accessible
              style={tw`min-w-2/5 max-w-full grow rounded-xl bg-inset p-3`}
            >
              <Text variant="caption" color="secondary">
                {label}
              </Text>
              <Text selectable weight="medium">
                {formatValue(collectionItem[name])}
              </Text>
            </View>
          ))}
        </View>
      )}
      {(collectionItem || isBoughtFind) &&
        set.visibility !== 'hidden' &&
        !collectionItem?.isRejected && <SetPrivacySwitch set={set} onOpenForm={onOpenForm} />}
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
