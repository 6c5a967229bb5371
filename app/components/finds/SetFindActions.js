import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { fetchSet } from '../../service/sets.js';
import Button from '../ui/Button.js';
import DraftsBanner from './DraftsBanner.js';
import OwnerCard from './OwnerCard.js';

const SetFindActions = ({ set }) => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const runSignedIn = useSignInGate();
  const user = useCurrentUser();
  // A row of My Collection has `acquiredOn` before, or without, the set's details.
  const isInCollection = Boolean(user && (set.collectionItem || set.acquiredOn));

  const openForm = (type) =>
    runSignedIn(async () => {
      // A guest's copy of the set lacks the collection item that their account may have.
      const currentSet = user ? set : await fetchSet(set.id).catch(() => set);
      navigation.navigate('LogFind', { type, set: currentSet });
    });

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
      {user && (set.ownFind || set.collectionItem) && <OwnerCard set={set} onOpenForm={openForm} />}
      <View style={tw`flex-row flex-wrap gap-2`}>
        {renderButton('Log sighting', 'eye-outline', 'sighting')}
        {!isInCollection && renderButton('Add to collection', 'albums-outline', 'acquisition')}
      </View>
      <DraftsBanner setId={set.id} />
    </>
  );
};

export default SetFindActions;
