import { useWatch } from 'react-hook-form';
import { useNearestPlace } from '../../hooks/useNearestPlace.js';
import IconButton from '../ui/IconButton.js';
import PlaceStatus from './PlaceStatus.js';

const GpsPlace = ({ onRefresh }) => {
  const position = useWatch({ name: 'position' });
  const { data: place } = useNearestPlace(position);

  if (!position) {
    return (
      <PlaceStatus isLoading title="Finding your location…" detail="This works with no signal." />
    );
  }
  return (
    <PlaceStatus title={place?.locality ?? 'Location saved'}>
      <IconButton
        icon="locate"
        label="Update to where I am now"
        color="success"
        onPress={onRefresh}
      />
    </PlaceStatus>
  );
};

export default GpsPlace;
