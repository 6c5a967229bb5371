import { formatFactsLine } from '@scanline-scout/common/setFacts.js';
import Text from '../ui/Text.js';

const FactsLine = ({ set }) => {
  const line = formatFactsLine(set);

  if (!line) {
    return null;
  }
  return (
    <Text variant="caption" weight="medium" color="secondary">
      {line}
    </Text>
  );
};

export default FactsLine;
