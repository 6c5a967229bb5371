import { roundCoordinates } from '@scanline-scout/common/distance.js';
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { fetchNearestPlace } from '../../service/places.js';
import IconButton from '../ui/IconButton.js';
import PlaceStatus from './PlaceStatus.js';

const GpsPlace = ({ onRefresh }) => {
  const position = useWatch({ name: 'position' });
  // Rounded as the server rounds it, which also keeps the exact position out of request logs.
  const point = position && roundCoordinates(position);
  const { data: place } = useQuery({
    queryKey: ['places', 'nearest', point],
    queryFn: ({ signal }) => fetchNearestPlace(point, { signal }),
    enabled: point !== null,
  });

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
