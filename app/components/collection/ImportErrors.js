import { useState } from 'react';
import { useTheme } from '../../context/ThemeContext.js';
import { formatCount } from '../../utils/plural.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Section from '../ui/Section.js';
import Text from '../ui/Text.js';

const INITIAL_ERROR_COUNT = 5;
const ERRORS_PER_STEP = 50;

const ImportErrors = ({ errors }) => {
  const { tw } = useTheme();
  const [shownCount, setShownCount] = useState(INITIAL_ERROR_COUNT);

  return (
    <Section title={`${formatCount(errors.length, 'row')} will be left out`}>
      <Card testID="import-errors" style={tw`gap-2`}>
        {errors.slice(0, shownCount).map(({ rowNumber, message }) => (
          <Text key={rowNumber} variant="small">
            <Text variant="small" weight="semibold" color="danger">{`Row ${rowNumber}: `}</Text>
            {message}
          </Text>
        ))}
        {errors.length > shownCount && (
          <Button
            label="Show more"
            variant="text"
            isCompact
            onPress={() => setShownCount(shownCount + ERRORS_PER_STEP)}
          />
        )}
      </Card>
    </Section>
  );
};

export default ImportErrors;
