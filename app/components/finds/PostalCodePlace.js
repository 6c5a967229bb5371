import { getPostalKey } from '@scanline-scout/common/postalCodes.js';
import { useQuery } from '@tanstack/react-query';
import { useController, useWatch } from 'react-hook-form';
import { getPostalCodeQueryOptions } from '../../service/places.js';
import PostalCodeField from '../ui/PostalCodeField.js';
import PlaceStatus from './PlaceStatus.js';
import TypedPlaceRow from './TypedPlaceRow.js';

const PostalCodePlace = () => {
  const { field, fieldState } = useController({ name: 'postalCode' });
  const country = useWatch({ name: 'country' });
  const postalCode = getPostalKey(field.value, country);
  const { data: place, error } = useQuery({
    ...getPostalCodeQueryOptions({ postalCode, country }),
    enabled: postalCode !== null,
  });
  // Any other failure is not shown, because the code is looked up again on upload.
  const refusalMessage = error?.status === 400 ? error.message : undefined;

  return (
    <>
      <TypedPlaceRow>
        <PostalCodeField
          ref={field.ref}
          country={country}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message ?? refusalMessage}
        />
      </TypedPlaceRow>
      {place && <PlaceStatus title={place.locality} />}
    </>
  );
};

export default PostalCodePlace;
