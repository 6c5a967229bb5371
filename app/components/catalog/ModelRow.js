import { View } from 'react-native';
import { SET_TYPE_DETAILS } from '../../constants/setTypes.js';
import { useTheme } from '../../context/ThemeContext.js';
import { formatModelSummary } from '../../utils/modelText.js';
import Icon from '../ui/Icon.js';
import IconTile from '../ui/IconTile.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

const ModelRow = ({
  model,
  description = formatModelSummary(model),
  onPress,
  hasChevron = true,
  style,
}) => {
  const { tw } = useTheme();
  const { icon, tone } = SET_TYPE_DETAILS[model.type];

  return (
    <Touchable onPress={onPress} style={[tw`min-h-12 flex-row items-center gap-3`, style]}>
      <IconTile icon={icon} tone={tone} size={40} />
      <View style={tw`flex-1`}>
        <Text variant="label" numberOfLines={2}>
          {model.brand}{' '}
          <Text variant="label" style={tw`font-mono`}>
            {model.modelNumber}
          </Text>
        </Text>
        <Text variant="small" color="secondary">
          {description}
        </Text>
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </Touchable>
  );
};

export default ModelRow;
