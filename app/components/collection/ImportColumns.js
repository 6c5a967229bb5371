import {
  COLUMN_LABELS,
  DATE_ORDER_OPTIONS,
  IGNORED_COLUMN,
} from '@scanline-scout/common/schemas/collectionFiles.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useItemMenu } from '../../hooks/useItemMenu.js';
import { formatCount } from '../../utils/plural.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import Section from '../ui/Section.js';
import SelectionSheet from '../ui/SelectionSheet.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

const LABELS = { [IGNORED_COLUMN]: 'Not imported', ...COLUMN_LABELS };
const FIELD_OPTIONS = Object.entries(LABELS).map(([value, label]) => ({ value, label }));
const MAX_UNFOLDED_COLUMN_COUNT = 8;

/** Returns the options that move `field` to a column. A new date column is asked about again. */
function assignField(fields, columnIndex, field) {
  const columns = fields.map((current, index) => {
    if (index === columnIndex) {
      return field;
    }
    return current === field ? IGNORED_COLUMN : current;
  });
  return field in DATE_ORDER_OPTIONS
    ? { columns, [DATE_ORDER_OPTIONS[field]]: undefined }
    : { columns };
}

/** The file's filled columns, each with the field that it goes to. */
const ImportColumns = ({ preview, options, onChange }) => {
  const { tw } = useTheme();
  const menu = useItemMenu();
  const [isUnfolded, setIsUnfolded] = useState(!preview.isHeaderKnown);
  const fields = options.columns ?? preview.columns.map((column) => column.field);
  const columns = preview.columns
    .map(({ header, example }, index) => ({
      name: header || `Column ${index + 1}`,
      field: fields[index],
      example,
      index,
    }))
    .filter((column) => column.example !== null);
  const shownColumns =
    isUnfolded || columns.length <= MAX_UNFOLDED_COLUMN_COUNT
      ? columns
      : columns.filter((column) => column.field !== IGNORED_COLUMN);
  const foldedCount = columns.length - shownColumns.length;

  const renderColumn = (column, position) => (
    <Touchable
      key={column.index}
      aria-label={`${column.name}: ${LABELS[column.field]}`}
      onPress={() => menu.openMenu(column)}
      style={tw.style(
        'min-h-14 flex-row items-center gap-2 py-2',
        position > 0 && 'border-t border-border',
      )}
    >
      <View style={tw`flex-1`}>
        <Text weight="medium" numberOfLines={1}>
          {column.name}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {column.example}
        </Text>
      </View>
      <Text
        variant="small"
        weight="semibold"
        color={column.field === IGNORED_COLUMN ? 'secondary' : 'accent'}
        style={tw`max-w-1/2 text-right`}
      >
        {LABELS[column.field]}
      </Text>
      <Icon name="chevron-down" size={16} color="secondary" />
    </Touchable>
  );

  return (
    <Section title="Columns">
      <Card style={tw`gap-0 py-1`}>
        {shownColumns.map(renderColumn)}
        {foldedCount > 0 && (
          <Button
            label={`Show ${formatCount(foldedCount, 'column')} not imported`}
            variant="text"
            isCompact
            onPress={() => setIsUnfolded(true)}
          />
        )}
      </Card>
      <SelectionSheet
        isVisible={menu.isOpen}
        onClose={menu.closeMenu}
        title={`Import “${menu.item?.name}” as`}
        options={FIELD_OPTIONS}
        selectedValues={[menu.item?.field]}
        onSelect={({ value }) => onChange(assignField(fields, menu.item.index, value))}
      />
    </Section>
  );
};

export default ImportColumns;
