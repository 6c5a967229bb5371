import { MODEL_FIELDS, MODEL_FIELD_NAMES } from '@scanline-scout/common/modelFields.js';
import { View, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useUnits } from '../../hooks/useUnits.js';
import { formatFieldValue, formatYears } from '../../utils/modelText.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';

const MIN_TILE_WIDTH = 108;
const FIELDS_WITHOUT_TILE = ['brand', 'modelNumber', 'yearFrom', 'yearTo', 'notes'];

function isWideTile({ kind }) {
  return kind === 'list';
}

function listKnownAttributes(model, units) {
  return [
    ...MODEL_FIELD_NAMES.filter((field) => !FIELDS_WITHOUT_TILE.includes(field)).map((field) => ({
      ...MODEL_FIELDS[field],
      value: formatFieldValue(field, model[field], units),
      isDecoded: model.decodedFields?.includes(field),
    })),
    { ...MODEL_FIELDS.yearFrom, label: 'Made', value: formatYears(model) },
  ]
    .filter(({ value }) => value)
    .sort((first, second) => isWideTile(first) - isWideTile(second));
}

/** A model's known specs as tiles in two columns, or in one when large text needs the width. */
const ModelAttributes = ({ model }) => {
  const { tw } = useTheme();
  const units = useUnits();
  const { fontScale } = useWindowDimensions();
  const tileStyle = [
    tw`grow basis-2/5 gap-0.5 rounded-xl bg-inset px-3 py-2.5`,
    { minWidth: MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
  ];

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {listKnownAttributes(model, units).map(({ kind, label, icon, value, isDecoded }) => (
        <View key={label} accessible style={[tileStyle, isWideTile({ kind }) && tw`basis-full`]}>
          <View style={tw`flex-row items-center gap-1.5`}>
            <Icon name={icon} size={14} color="accent" />
            <Text variant="caption" color="secondary" style={tw`shrink`}>
              {label}
            </Text>
          </View>
          <Text weight="semibold">{value}</Text>
          {isDecoded && (
            <Text variant="caption" color="secondary">
              From the model number
            </Text>
          )}
        </View>
      ))}
    </View>
  );
};

export default ModelAttributes;
