import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { useEffect, useEffectEvent } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useDevice } from '../../context/DeviceContext.js';
import { useLocateDevice } from '../../hooks/useLocateDevice.js';
import { useHasPostalCodes } from '../../service/places.js';
import { getServerNow } from '../../service/serverClock.js';
import DeviceNotice from '../ui/DeviceNotice.js';
import FieldFrame from '../ui/FieldFrame.js';
import ChoiceField from './ChoiceField.js';
import GpsPlace from './GpsPlace.js';
import PostalCodePlace from './PostalCodePlace.js';
import TownPlace from './TownPlace.js';
import { buildLocation } from './placeValues.js';

// An older form is often continued at home, which is not where the set is.
const MAX_AUTOFILL_AGE_MS = 5 * MINUTE_MS;

const PLACE_MODE_CHOICES = new Map([
  ['gps', { label: 'My location' }],
  ['postalCode', { label: 'Postal code' }],
  ['town', { label: 'Town' }],
]);

/** `pendingFixRef` receives the promise of a GPS fix that is under way, which saving waits for. */
const PlaceField = ({ label, draft, pendingFixRef }) => {
  const { location } = useDevice();
  const form = useFormContext();
  const { field } = useController({ name: 'placeMode' });
  const hasPostalCodes = useHasPostalCodes(useWatch({ name: 'country' }));
  const { locateDevice, isLocating, notice, clearNotice } = useLocateDevice(({ lat, lng }) =>
    form.setValue('position', { lat, lng }, { shouldDirty: Boolean(form.getValues('position')) }),
  );

  const isAwaitingPosition = () =>
    form.getValues('placeMode') === 'gps' && !form.getValues('position');

  const returnToTypedPlace = () => {
    if (isAwaitingPosition()) {
      form.setValue('placeMode', field.value === 'town' ? 'town' : 'postalCode');
    }
  };

  // A failure keeps the earlier position, if there is one.
  const requestPosition = () => {
    pendingFixRef.current = locateDevice().then(returnToTypedPlace);
  };

  const handleModeChange = (placeMode) => {
    clearNotice();
    field.onChange(placeMode);
    if (isAwaitingPosition()) {
      requestPosition();
    }
  };

  const fillEmptyPlace = useEffectEvent(async () => {
    if (getServerNow() - Date.parse(draft.createdAt) > MAX_AUTOFILL_AGE_MS) {
      returnToTypedPlace();
      return;
    }
    const canLocate = draft.type === 'find' && (await location.hasPermission());
    if (canLocate && !buildLocation(form.getValues()) && form.getValues('venue') !== 'online') {
      form.setValue('placeMode', 'gps');
    }
    if (isAwaitingPosition()) {
      requestPosition();
    }
  });

  useEffect(() => {
    fillEmptyPlace();
    return () => {
      pendingFixRef.current = null;
    };
  }, [pendingFixRef]);

  useEffect(() => {
    if (!hasPostalCodes && field.value === 'postalCode' && !form.getValues('postalCode')) {
      form.setValue('placeMode', 'town');
    }
  }, [field.value, form, hasPostalCodes]);

  const choices = new Map(PLACE_MODE_CHOICES);
  if (!hasPostalCodes && field.value !== 'postalCode') {
    choices.delete('postalCode');
  }

  return (
    <FieldFrame label={label} icon="location-outline">
      <ChoiceField name="placeMode" label={label} choices={choices} onChange={handleModeChange} />
      <DeviceNotice {...notice} />
      {field.value === 'gps' && <GpsPlace isLocating={isLocating} onRefresh={requestPosition} />}
      {field.value === 'postalCode' && <PostalCodePlace />}
      {field.value === 'town' && <TownPlace />}
    </FieldFrame>
  );
};

export default PlaceField;
