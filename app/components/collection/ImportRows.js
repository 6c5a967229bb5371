import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { formatPurchase } from '../finds/purchaseText.js';
import Card from '../ui/Card.js';
import Section from '../ui/Section.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';

function formatDetails(row) {
  return [
    formatPurchase({ ...row, pricePaidCurrency: row.currency }),
    row.serialNumber && `Serial ${row.serialNumber}`,
    row.manufacturedOn && `Made ${row.manufacturedOn}`,
    row.hours !== null && `${row.hours.toLocaleString('en-US')} hours`,
    row.itemCondition,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The first of the `count` sets that an import would add, as they were read. */
const ImportRows = ({ rows, count }) => {
  const { tw } = useTheme();

  const renderRow = (row) => {
    const details = formatDetails(row);
    return (
      <View key={row.rowNumber} testID="import-row" style={tw`gap-0.5`}>
        <Text variant="small" weight="semibold">
          {row.title}
        </Text>
        {details !== '' && (
          <Text variant="caption" color="secondary">
            {details}
          </Text>
        )}
        {row.modelName !== null && (
          <Tag
            label={row.modelName === row.title ? 'In the catalog' : row.modelName}
            icon="link"
            tone="accent"
          />
        )}
      </View>
    );
  };

  return (
    <Section title={count > rows.length ? `The first ${rows.length} sets` : 'Sets'}>
      <Card>{rows.map(renderRow)}</Card>
    </Section>
  );
};

export default ImportRows;
