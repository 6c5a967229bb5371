import { View } from 'react-native';
import { SET_TYPE_DETAILS } from '../../constants/setTypes.js';
import { useTheme } from '../../context/ThemeContext.js';
import { formatModelName } from '../../utils/modelText.js';
import Card from '../ui/Card.js';
import IconTile from '../ui/IconTile.js';
import Notice from '../ui/Notice.js';
import Photo from '../ui/Photo.js';
import Text from '../ui/Text.js';
import { addDecodedValues } from './addDecodedValues.js';
import ModelAttributes from './ModelAttributes.js';

const ModelOverview = ({ model }) => {
  const { tw } = useTheme();
  const { icon, tone } = SET_TYPE_DETAILS[model.type];

  return (
    <Card testID="model-overview">
      {model.photo && (
        <Photo
          photo={model.photo}
          thumbnail={model.thumbnailUrl ?? model.photo}
          label={formatModelName(model)}
          style={[tw`-mx-4 -mt-4 rounded-t-xl`, { aspectRatio: 5 / 3 }]}
        />
      )}
      <View style={tw`flex-row items-center gap-3`}>
        {!model.photo && <IconTile icon={icon} tone={tone} size={52} />}
        <View style={tw`flex-1`}>
          <Text weight="medium" color="secondary">
            {model.brand}
          </Text>
          <Text role="heading" selectable variant="heading" style={tw`font-mono-bold`}>
            {model.modelNumber}
          </Text>
        </View>
      </View>
      <ModelAttributes model={addDecodedValues(model)} />
      {Boolean(model.notes) && <Text selectable>{model.notes}</Text>}
      {model.isConfirmed === false && (
        <Notice
          tone="warning"
          message="Unconfirmed: this model comes from a set's title. Edit it to confirm it and earn 5 points."
        />
      )}
    </Card>
  );
};

export default ModelOverview;
