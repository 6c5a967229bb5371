import {
  MODEL_FIELDS,
  MODEL_FIELD_NAMES,
  isSameFieldValue,
} from '@scanline-scout/common/modelFields.js';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useUnits } from '../../hooks/useUnits.js';
import { formatFieldValue } from '../../utils/modelText.js';
import Text from '../ui/Text.js';

/** Shows each field of `diff`, which is `{field: {from, to}}`, with its old and new value. */
const RevisionDiff = ({ diff }) => {
  const { tw } = useTheme();
  const units = useUnits();
  // Both sides are equal when all that an edit changed has been struck.
  const changedFields = MODEL_FIELD_NAMES.filter(
    (field) => field in diff && !isSameFieldValue(diff[field].from, diff[field].to),
  );

  if (changedFields.length === 0) {
    return null;
  }

  const renderChange = (field) => {
    const { label } = MODEL_FIELDS[field];
    const oldValue = formatFieldValue(field, diff[field].from, units);
    const newValue = formatFieldValue(field, diff[field].to, units);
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

  return <View style={tw`gap-2 rounded-xl bg-inset p-3`}>{changedFields.map(renderChange)}</View>;
};

export default RevisionDiff;
