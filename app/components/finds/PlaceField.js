import { useController, useFormContext } from 'react-hook-form';
import DeviceNotice from '../ui/DeviceNotice.js';
import FieldFrame from '../ui/FieldFrame.js';
import GpsPlace from './GpsPlace.js';
import PostalCodePlace from './PostalCodePlace.js';
import SegmentedControl from './SegmentedControl.js';
import TownPlace from './TownPlace.js';

const PLACE_MODES = [
  { value: 'gps', label: 'My location', icon: 'navigate' },
  { value: 'postalCode', label: 'Postal code' },
  { value: 'town', label: 'Town' },
];

/** `positionFix` comes from `usePositionFix`. */
const PlaceField = ({ label, positionFix }) => {
  const form = useFormContext();
  const { field } = useController({ name: 'placeMode' });

  const handleModeChange = (placeMode) => {
    positionFix.clearNotice();
    if (placeMode === 'gps' && !form.getValues('position')) {
      positionFix.requestPosition();
    } else {
      field.onChange(placeMode);
    }
  };

  return (
    <FieldFrame label={label} icon="location-outline">
      <SegmentedControl
        label={label}
        options={PLACE_MODES}
        value={field.value}
        onChange={handleModeChange}
      />
      <DeviceNotice {...positionFix.notice} />
      {field.value === 'gps' && <GpsPlace onRefresh={positionFix.requestPosition} />}
      {field.value === 'postalCode' && <PostalCodePlace />}
      {field.value === 'town' && <TownPlace />}
    </FieldFrame>
  );
};

export default PlaceField;
