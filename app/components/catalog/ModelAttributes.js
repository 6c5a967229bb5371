import { View, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/layout.js';
import { SET_TYPE_DETAILS } from '../../constants/setTypes.js';
import { useTheme } from '../../context/ThemeContext.js';
import { formatFieldValue, formatYears } from '../../utils/modelText.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';

const MIN_TILE_WIDTH = 108;

function listAttributes(model) {
  const formatField = (field) => formatFieldValue(field, model[field]);
  return [
    { label: 'Type', icon: SET_TYPE_DETAILS[model.type].icon, value: formatField('type') },
    { label: 'Screen size', icon: 'resize-outline', value: formatField('screenSizeIn') },
    { label: 'Tube type', icon: 'aperture-outline', value: formatField('tubeType') },
    { label: 'Made', icon: 'calendar-outline', value: formatYears(model) },
    { label: 'Inputs', icon: 'video-input-component', value: formatField('inputs') },
  ];
}

/** A model's specs as tiles in two columns, or in one when large text needs the width. */
const ModelAttributes = ({ model }) => {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const tileStyle = [
    tw`grow basis-2/5 gap-1 rounded-xl bg-inset p-3`,
    { minWidth: MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
  ];

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {listAttributes(model).map(({ label, icon, value }) => (
        <View key={label} accessible style={tileStyle}>
          <View style={tw`flex-row items-center gap-1.5`}>
            <Icon name={icon} size={14} color="accent" />
            <Text variant="caption" color="secondary" style={tw`shrink`}>
              {label}
            </Text>
          </View>
          <Text weight={value ? 'semibold' : 'regular'} color={value ? 'primary' : 'secondary'}>
            {value || 'Not known yet'}
          </Text>
        </View>
      ))}
    </View>
  );
};

export default ModelAttributes;
