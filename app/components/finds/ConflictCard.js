import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Card from '../ui/Card.js';
import Photo from '../ui/Photo.js';
import RadioChips from '../ui/RadioChips.js';
import Text from '../ui/Text.js';

const CHOICE_LABELS = { own: 'Keep mine', saved: 'Keep saved', both: 'Keep both' };

const ConflictCard = ({ label, ownText, savedText, photoKeys, canKeepBoth, choice, onChange }) => {
  const { tw } = useTheme();

  const renderValue = (side, caption, text) => (
    <View
      accessible
      style={tw.style(
        'gap-0.5 rounded-xl border-[1.5px] p-3',
        choice === side || choice === 'both' ? 'border-accent bg-accent-soft' : 'border-border',
      )}
    >
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
      <Text selectable weight="medium">
        {text}
      </Text>
      {photoKeys && (
        <View style={tw`flex-row flex-wrap gap-x-2`}>
          {photoKeys[side].map((key) => (
            <Photo key={key} photo={key} size="pin" style={tw`mt-2 h-14 w-14 rounded-lg`} />
          ))}
        </View>
      )}
    </View>
  );

  return (
    <Card title={label} testID="conflict">
      {renderValue('own', 'Mine, on this phone', ownText)}
      {renderValue('saved', 'Saved meanwhile', savedText)}
      <RadioChips
        label={label}
        options={canKeepBoth ? ['own', 'saved', 'both'] : ['own', 'saved']}
        getLabel={(option) => CHOICE_LABELS[option]}
        value={choice}
        onChange={onChange}
        style={tw`grow`}
      />
    </Card>
  );
};

export default ConflictCard;
