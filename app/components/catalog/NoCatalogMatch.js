import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import CatalogRow from './CatalogRow.js';
import ModelGuess from './ModelGuess.js';
import SectionHeading from './SectionHeading.js';

const TITLE = 'Not in the catalog yet';
const ADD_LABEL = 'Add this model';

const NoCatalogMatch = ({ guess, nearMatches, onAdd }) => {
  const { tw } = useTheme();
  const isOnline = useIsOnline();

  if (!guess && nearMatches.length === 0) {
    return (
      <EmptyState
        icon="book-outline"
        title={TITLE}
        hint="Check the label on the back of the set, or add the model for other collectors."
        actionLabel={ADD_LABEL}
        onAction={isOnline && onAdd}
      />
    );
  }
  return (
    <View style={tw`gap-2`}>
      <SectionHeading title={TITLE} />
      {guess && <ModelGuess guess={guess} style={tw`bg-card`} />}
      {isOnline && <Button label={ADD_LABEL} icon="add" isCompact onPress={onAdd} />}
      {nearMatches.length > 0 && <SectionHeading title="Near matches" />}
      {nearMatches.map((model) => (
        <CatalogRow key={model.id} model={model} />
      ))}
    </View>
  );
};

export default NoCatalogMatch;
