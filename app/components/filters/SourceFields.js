import { SET_SOURCES } from '@scanline-scout/common/enums.js';
import { useController } from 'react-hook-form';
import { useConfig } from '../../context/ConfigContext.js';
import { describeMarketplace } from '../../utils/marketplaces.js';
import CheckboxChips from '../ui/CheckboxChips.js';
import FieldFrame from '../ui/FieldFrame.js';
import RadioChips from '../ui/RadioChips.js';
import { SOURCE_LABELS } from './describeFilters.js';

const SourceFields = () => {
  const { field: sourceField } = useController({ name: 'source' });
  const { field: marketplacesField } = useController({ name: 'marketplaces' });
  const marketplaces = useConfig()?.marketplaces ?? [];

  return (
    <>
      <FieldFrame label="Source" icon="people-outline">
        <RadioChips
          label="Source"
          options={['', ...SET_SOURCES]}
          getLabel={(source) => SOURCE_LABELS[source] ?? 'All'}
          value={sourceField.value}
          onChange={sourceField.onChange}
        />
      </FieldFrame>
      {sourceField.value !== 'community' && marketplaces.length > 0 && (
        <FieldFrame label="Marketplaces" icon="storefront-outline">
          <CheckboxChips
            options={marketplaces.map(({ name }) => name)}
            getLabel={(name) => describeMarketplace(name, marketplaces).label}
            values={marketplacesField.value}
            onChange={marketplacesField.onChange}
          />
        </FieldFrame>
      )}
    </>
  );
};

export default SourceFields;
