import { SET_SOURCES } from '@scanline-scout/common/enums.js';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useConfig } from '../../hooks/useConfig.js';
import Chip from '../ui/Chip.js';
import FieldFrame from '../ui/FieldFrame.js';
import { SOURCE_LABELS } from './describeFilters.js';
import { toggleValue } from './filterFormValues.js';

const SourceFields = () => {
  const { tw } = useTheme();
  const { field: sourceField } = useController({ name: 'source' });
  const { field: marketplacesField } = useController({ name: 'marketplaces' });
  const marketplaces = useConfig()?.marketplaces ?? [];

  const renderSource = (source) => (
    <Chip
      key={source}
      role="radio"
      label={SOURCE_LABELS[source] ?? 'All'}
      isSelected={sourceField.value === source}
      onPress={() => sourceField.onChange(source)}
    />
  );

  const renderMarketplace = ({ name, label }) => (
    <Chip
      key={name}
      label={label}
      isSelected={marketplacesField.value.includes(name)}
      onPress={() => marketplacesField.onChange(toggleValue(marketplacesField.value, name))}
    />
  );

  return (
    <>
      <FieldFrame label="Source" icon="people-outline">
        <View role="radiogroup" aria-label="Source" style={tw`flex-row flex-wrap gap-x-2`}>
          {['', ...SET_SOURCES].map(renderSource)}
        </View>
      </FieldFrame>
      {sourceField.value !== 'community' && marketplaces.length > 0 && (
        <FieldFrame label="Marketplaces" icon="storefront-outline">
          <View style={tw`flex-row flex-wrap gap-x-2`}>{marketplaces.map(renderMarketplace)}</View>
        </FieldFrame>
      )}
    </>
  );
};

export default SourceFields;
