import { useState } from 'react';
import { useController } from 'react-hook-form';
import { getToday } from '../../service/drafts/draft.js';
import { formatCalendarDate } from '../../utils/dates.js';
import FieldFrame from '../ui/FieldFrame.js';
import ChoiceField from './ChoiceField.js';
import DateSheet from './DateSheet.js';
import { getPreviousDay } from './dateParts.js';

const OTHER_DAY = 'other';

const DateField = () => {
  const { field, fieldState } = useController({ name: 'date' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const date = field.value;
  const today = getToday();
  const yesterday = getPreviousDay(today);
  // An imported set may have no date.
  const isOtherDay = ![today, yesterday, null].includes(date);
  const choices = new Map([
    [today, { label: 'Today' }],
    [yesterday, { label: 'Yesterday' }],
    [OTHER_DAY, { label: isOtherDay ? formatCalendarDate(date) : 'Another day' }],
  ]);

  return (
    <FieldFrame label="Date" icon="calendar-outline" error={fieldState.error?.message}>
      <ChoiceField
        name="date"
        label="Date"
        choices={choices}
        value={isOtherDay ? OTHER_DAY : date}
        onChange={(value) => (value === OTHER_DAY ? setIsSheetOpen(true) : field.onChange(value))}
      />
      <DateSheet
        isVisible={isSheetOpen}
        date={date ?? today}
        today={today}
        onChange={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </FieldFrame>
  );
};

export default DateField;
