import {
  COLUMN_LABELS,
  DATE_ORDERS,
  DATE_ORDER_OPTIONS,
} from '@scanline-scout/common/schemas/collectionFiles.js';
import { useTheme } from '../../context/ThemeContext.js';
import Card from '../ui/Card.js';
import CurrencyButton from '../ui/CurrencyButton.js';
import RadioChips from '../ui/RadioChips.js';
import RowLabel from '../ui/RowLabel.js';
import SwitchRow from '../ui/SwitchRow.js';
import Text from '../ui/Text.js';

const DATE_ORDER_LABELS = { dmy: 'Day first', mdy: 'Month first' };

/** Asks what the file leaves open: its header, the order of its dates and its currency. */
const ImportQuestions = ({ preview, options, onChange }) => {
  const { tw } = useTheme();

  return (
    <>
      {!preview.isHeaderKnown && (
        <Card style={tw`py-1`}>
          <SwitchRow
            label="The first row names the columns"
            isOn={options.hasHeader ?? preview.hasHeader}
            onToggle={(hasHeader) => onChange({ hasHeader })}
          />
        </Card>
      )}
      {preview.dateQuestions.map(({ field, example }) => (
        <Card key={field} style={tw`gap-1 pb-2`}>
          <Text weight="medium">{`${COLUMN_LABELS[field]}: does ${example} start with the day or the month?`}</Text>
          <RadioChips
            label={`Order of the ${COLUMN_LABELS[field]} dates`}
            options={DATE_ORDERS}
            getLabel={(order) => DATE_ORDER_LABELS[order]}
            value={options[DATE_ORDER_OPTIONS[field]]}
            onChange={(order) => onChange({ [DATE_ORDER_OPTIONS[field]]: order })}
          />
        </Card>
      ))}
      {preview.currency !== null && (
        <Card style={tw`flex-row items-center py-1`}>
          <RowLabel label="Prices are in" />
          <CurrencyButton
            currency={options.currency ?? preview.currency}
            onChange={(currency) => onChange({ currency })}
          />
        </Card>
      )}
    </>
  );
};

export default ImportQuestions;
