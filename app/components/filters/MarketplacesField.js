import { useConfig } from '../../context/ConfigContext.js';
import { describeMarketplace } from '../../utils/marketplaces.js';
import ListField from './ListField.js';

const MAX_CHIP_COUNT = 8;

const MarketplacesField = ({ name }) => {
  const marketplaces = useConfig()?.marketplaces ?? [];
  const names = marketplaces.map((marketplace) => marketplace.name);

  if (names.length === 0) {
    return null;
  }
  return (
    <ListField
      name={name}
      label="Marketplaces"
      icon="storefront-outline"
      options={names.slice(0, MAX_CHIP_COUNT)}
      allOptions={names.length > MAX_CHIP_COUNT ? names : undefined}
      getLabel={(marketplaceName) => describeMarketplace(marketplaceName, marketplaces).label}
    />
  );
};

export default MarketplacesField;
