import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { isSpottedFind } from '../../service/drafts/draft.js';
import Button from '../ui/Button.js';
import Notice from '../ui/Notice.js';
import AvailabilityCard from './AvailabilityCard.js';
import DraftsBanner from './DraftsBanner.js';
import OwnerCard from './OwnerCard.js';
import { useOpenFindForm } from './useOpenFindForm.js';

const VISIBILITY_MESSAGES = {
  hidden: 'This set is no longer public: a moderator removed it. Your own records and photos stay.',
  unlisted: 'This set is no longer public: its find was deleted. Your own records and photos stay.',
};

const REJECTION_MESSAGE =
  'Its logger says that you did not take it, so only you see your purchase.';

const SetFindActions = ({ set }) => {
  const { tw } = useTheme();
  const user = useCurrentUser();
  const openForm = useOpenFindForm(set);
  // A row of My Collection has `acquiredOn` before, or without, the set's details.
  const isInCollection = Boolean(user && (set.collectionItem || set.acquiredOn));
  const hasOwnRecord = Boolean(user && (set.ownFind || set.collectionItem || set.ownSale));
  const isOpenToAll = !['private', 'hidden'].includes(set.visibility);
  const hasButtons = isOpenToAll && !isInCollection && !isSpottedFind(set);

  const renderButton = (label, icon, type) => (
    <Button
      isCompact
      label={label}
      icon={icon}
      variant="text"
      onPress={() => openForm(type)}
      style={tw`min-h-12 grow bg-card shadow-card`}
    />
  );

  return (
    <>
      {(hasOwnRecord || isInCollection) && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          message={
            VISIBILITY_MESSAGES[set.visibility] ??
            (set.collectionItem?.isRejected && REJECTION_MESSAGE)
          }
        />
      )}
      {isOpenToAll && (
        <AvailabilityCard
          set={set}
          isInCollection={isInCollection}
          onLogSighting={() => openForm('sighting')}
        />
      )}
      <DraftsBanner setId={set.id} />
      {hasOwnRecord && <OwnerCard set={set} onOpenForm={openForm} />}
      {hasButtons && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {set.source === 'community' && renderButton('Log sighting', 'eye-outline', 'sighting')}
          {renderButton('Add to collection', 'albums-outline', 'acquisition')}
        </View>
      )}
    </>
  );
};

export default SetFindActions;
