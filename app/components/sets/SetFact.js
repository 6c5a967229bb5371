import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import IconTile from '../ui/IconTile.js';
import Text from '../ui/Text.js';

/** One fact about a set. `isHighlighted` puts it on a panel tinted with `tone`. */
const SetFact = ({ icon, tone = 'neutral', title, detail, isHighlighted = false }) => {
  const { tw } = useTheme();

  return (
    <View
      accessible
      style={tw.style(
        'flex-row items-center gap-3',
        isHighlighted && `-mx-2 rounded-xl p-2 bg-${tone}-soft`,
      )}
    >
      <IconTile icon={icon} tone={tone} size={36} style={isHighlighted && tw`bg-card`} />
      <View style={tw`flex-1`}>
        <Text
          weight={isHighlighted ? 'semibold' : 'medium'}
          color={isHighlighted ? tone : 'primary'}
        >
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
};

export default SetFact;
