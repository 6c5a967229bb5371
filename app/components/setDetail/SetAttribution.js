import { useConfig } from '../../context/ConfigContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import Text from '../ui/Text.js';

/** The attribution line of each marketplace that lists `set`. */
const SetAttribution = ({ set }) => {
  const { tw } = useTheme();
  const marketplaces = useConfig()?.marketplaces ?? [];
  const marketplaceNames = [set, ...(set.listings ?? [])].map(({ marketplace }) => marketplace);

  return marketplaces
    .filter(({ name, attribution }) => attribution && marketplaceNames.includes(name))
    .map(({ name, attribution }) => (
      <Text key={name} variant="caption" color="secondary" style={tw`px-4 text-center`}>
        {attribution}
      </Text>
    ));
};

export default SetAttribution;
