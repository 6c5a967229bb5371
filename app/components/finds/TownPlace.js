import { MAX_QUERY_LENGTH } from '@scanline-scout/common/limits.js';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useTownSuggestions } from '../../service/places.js';
import Field from '../ui/Field.js';
import PlaceStatus from './PlaceStatus.js';
import SuggestionStrip from './SuggestionStrip.js';
import TypedPlaceRow from './TypedPlaceRow.js';
import { describePrecision } from './placeText.js';

const TownPlace = () => {
  const form = useFormContext();
  const { field, fieldState } = useController({ name: 'town' });
  const [country, townCenter] = useWatch({ name: ['country', 'townCenter'] });
  const suggestions = useTownSuggestions({ query: townCenter ? '' : field.value, country });

  const handleChangeText = (text) => {
    form.setValue('townCenter', null);
    field.onChange(text);
  };

  const handleSelect = ({ locality, lat, lng }) => {
    form.setValue('townCenter', { lat, lng });
    field.onChange(locality);
    Keyboard.dismiss();
  };

  return (
    <>
      <TypedPlaceRow>
        <Field
          ref={field.ref}
          label="Town"
          placeholder="e.g. Portland, ME"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_QUERY_LENGTH}
          value={field.value}
          onChangeText={handleChangeText}
          error={fieldState.error?.message}
        />
      </TypedPlaceRow>
      <SuggestionStrip
        suggestions={suggestions}
        icon="location-outline"
        getLabel={(place) => place.locality}
        onSelect={handleSelect}
      />
      {townCenter && <PlaceStatus title={field.value} detail={describePrecision('town')} />}
    </>
  );
};

export default TownPlace;
