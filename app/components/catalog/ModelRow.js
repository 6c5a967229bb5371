import { View } from 'react-native';
import { SET_TYPE_DETAILS } from '../../constants/setTypes.js';
import { useTheme } from '../../context/ThemeContext.js';
import { formatModelSummary } from '../../utils/modelText.js';
import Icon from '../ui/Icon.js';
import IconTile from '../ui/IconTile.js';
import Photo from '../ui/Photo.js';
import Tag from '../ui/Tag.js';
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
  const isUnconfirmed = model.isConfirmed === false;
  const isForSale = model.forSaleCount > 0;

  return (
    <Touchable onPress={onPress} style={[tw`min-h-12 flex-row items-center gap-3`, style]}>
      {model.photo ? (
        <Photo
          photo={model.thumbnailUrl ?? model.photo}
          size="pin"
          placeholderSize={26}
          style={tw`h-14 w-14 rounded-xl`}
        />
      ) : (
        <IconTile icon={icon} tone={tone} size={56} style={tw`rounded-xl`} />
      )}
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
        {(isForSale || isUnconfirmed) && (
          <View style={tw`mt-1 flex-row flex-wrap gap-1`}>
            {isForSale && <Tag label={`${model.forSaleCount} for sale`} tone="success" />}
            {isUnconfirmed && <Tag label="Unconfirmed" tone="warning" />}
          </View>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </Touchable>
  );
};

export default ModelRow;
