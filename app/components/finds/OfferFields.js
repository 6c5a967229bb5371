import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FREE_PRICE_TEXT } from '../../utils/priceInput.js';
import FieldFrame from '../ui/FieldFrame.js';
import ChoiceField from './ChoiceField.js';
import LinkField from './LinkField.js';
import PriceField from './PriceField.js';
import { VENUE_CHOICES } from './choices.js';

/** Where a spotted set can be had, and for how much. */
const OfferFields = ({ isNewFind }) => {
  const form = useFormContext();
  const { field: venueField } = useController({ name: 'venue' });
  const [hadLink, setHadLink] = useState(Boolean(form.getValues('url')));
  const [isPriceSuggested, setIsPriceSuggested] = useState(false);

  const handleVenueChange = (venue) => {
    const { price, url, placeMode, postalCode } = form.getValues();
    if (price === '' || (isPriceSuggested && price === FREE_PRICE_TEXT)) {
      form.setValue('price', venue === 'curb' ? FREE_PRICE_TEXT : '');
      setIsPriceSuggested(venue === 'curb');
    }
    // The phone is not where a set on another site is.
    if (venue === 'online' && isNewFind && (placeMode === 'gps' || !postalCode)) {
      form.setValue('placeMode', 'town');
    }
    setHadLink(Boolean(url));
    venueField.onChange(venue);
  };

  return (
    <>
      <FieldFrame label="Where is it?" icon="storefront-outline">
        <ChoiceField
          name="venue"
          label="Where is it?"
          choices={VENUE_CHOICES}
          onChange={handleVenueChange}
        />
      </FieldFrame>
      {(venueField.value === 'online' || hadLink) && <LinkField />}
      <PriceField
        name="price"
        currencyName="currency"
        label="Asking price"
        placeholder="e.g. 40 or free"
        // The decimal keypad has no letters for "free".
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
      />
    </>
  );
};

export default OfferFields;
