import { useWatch } from 'react-hook-form';
import { useNearestPlace } from '../../hooks/useNearestPlace.js';
import IconButton from '../ui/IconButton.js';
import ChoiceField from './ChoiceField.js';
import PlaceStatus from './PlaceStatus.js';
import { describePrecision } from './placeText.js';
import { getPrecision } from './placeValues.js';

const PRECISION_CHOICES = new Map([
  ['town', { label: 'Show the town' }],
  ['pin', { label: 'Show a rough pin' }],
]);

const GpsPlace = ({ isLocating, onRefresh }) => {
  const [position, kind, precision] = useWatch({ name: ['position', 'kind', 'precision'] });
  const { data: place } = useNearestPlace(position);
  const currentPrecision = getPrecision({ kind, precision });

  if (isLocating || !position) {
    return (
      <PlaceStatus isLoading title="Finding your location…" detail="This works with no signal." />
    );
  }
  return (
    <>
      <PlaceStatus
        title={place?.locality ?? 'Location saved'}
        detail={describePrecision(currentPrecision)}
      >
        <IconButton
          icon="locate"
          label="Update to where I am now"
          color="success"
          onPress={onRefresh}
        />
      </PlaceStatus>
      {(kind === 'bought' || precision !== null) && (
        <ChoiceField
          name="precision"
          label="What others see"
          choices={PRECISION_CHOICES}
          value={currentPrecision}
        />
      )}
    </>
  );
};

export default GpsPlace;
