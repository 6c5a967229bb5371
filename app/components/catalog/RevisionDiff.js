import { MODEL_FIELD_LABELS, MODEL_FIELD_NAMES } from '@scanline-scout/common/schemas/models.js';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { formatFieldValue } from '../../utils/modelText.js';
import Text from '../ui/Text.js';

/** Shows each field of `diff`, which is `{field: {from, to}}`, with its old and new value. */
const RevisionDiff = ({ diff }) => {
  const { tw } = useTheme();

  const renderChange = (field) => {
    const label = MODEL_FIELD_LABELS[field];
    const oldValue = formatFieldValue(field, diff[field].from);
    const newValue = formatFieldValue(field, diff[field].to);
    return (
      <View
        key={field}
        accessible
        role="group"
        aria-label={`${label}: from ${oldValue || 'empty'} to ${newValue || 'empty'}`}
      >
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <View style={tw`flex-row flex-wrap gap-x-2`}>
          {Boolean(oldValue) && (
            <Text variant="small" color="danger" style={tw`shrink line-through`}>
              {oldValue}
            </Text>
          )}
          <Text
            variant="small"
            weight="medium"
            color={newValue ? 'success' : 'secondary'}
            style={tw`shrink`}
          >
            {newValue || 'Removed'}
          </Text>
        </View>
      </View>
    );
  };

  return (
    <View style={tw`gap-2 rounded-xl bg-inset p-3`}>
      {MODEL_FIELD_NAMES.filter((field) => field in diff).map(renderChange)}
    </View>
  );
};

export default RevisionDiff;
