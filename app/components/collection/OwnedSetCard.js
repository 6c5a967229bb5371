import { formatPurchase } from '../finds/purchaseText.js';
import { useOpenSet } from '../sets/useOpenSet.js';
import IconButton from '../ui/IconButton.js';
import CollectionCard from './CollectionCard.js';

const WITHDRAWN_TAG = {
  label: 'No longer public',
  icon: 'eye-off',
  tone: 'warning',
  isSolid: true,
};
const TAGS_BY_VISIBILITY = {
  private: { label: 'Only me', icon: 'lock-closed', tone: 'overlay' },
  hidden: WITHDRAWN_TAG,
  unlisted: WITHDRAWN_TAG,
};

const OwnedSetCard = ({ set, onOpenMenu, isMenuDisabled, style }) => {
  const openSet = useOpenSet(set);

  return (
    <CollectionCard
      photo={set.thumbnailUrl ?? set.photos[0]}
      title={set.title}
      // An imported set may have no purchase on record. Its serial number then tells it apart.
      caption={formatPurchase(set) ?? (set.serialNumber && `Serial ${set.serialNumber}`)}
      tag={TAGS_BY_VISIBILITY[set.visibility]}
      onPress={openSet}
      style={style}
      menuButton={
        <IconButton
          icon="ellipsis-vertical"
          label={`Options for ${set.title}`}
          color="secondary"
          iconSize={18}
          isDisabled={isMenuDisabled}
          onPress={() => onOpenMenu(set)}
        />
      }
    />
  );
};

export default OwnedSetCard;
