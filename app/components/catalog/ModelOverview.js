import { View } from 'react-native';
import { SET_TYPE_DETAILS } from '../../constants/setTypes.js';
import { useTheme } from '../../context/ThemeContext.js';
import { formatDate } from '../../utils/dates.js';
import Card from '../ui/Card.js';
import IconTile from '../ui/IconTile.js';
import Text from '../ui/Text.js';
import ModelAttributes from './ModelAttributes.js';

const ModelOverview = ({ model }) => {
  const { tw } = useTheme();
  const { icon, tone } = SET_TYPE_DETAILS[model.type];

  return (
    <Card testID="model-overview">
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={icon} tone={tone} size={52} />
        <View style={tw`flex-1`}>
          <Text weight="medium" color="secondary">
            {model.brand}
          </Text>
          <Text role="heading" selectable variant="heading" style={tw`font-mono-bold`}>
            {model.modelNumber}
          </Text>
        </View>
      </View>
      <ModelAttributes model={model} />
      <View style={tw`gap-1`}>
        <Text variant="label">Notes</Text>
        <Text selectable color={model.notes ? 'primary' : 'secondary'}>
          {model.notes || 'No notes yet.'}
        </Text>
      </View>
      <Text variant="caption" color="secondary">
        Updated {formatDate(model.updatedAt)}
      </Text>
    </Card>
  );
};

export default ModelOverview;
