import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext.js';

async function readPermittedPosition(location) {
  if (!(await location.hasPermission())) {
    return null;
  }
  // Closing a system dialog refocuses the app, which would refetch this query and reopen it.
  const { status, lat, lng } = await location.getCurrentPosition({ showLocationDialog: false });
  return status === 'located' ? { lat, lng } : null;
}

/** The query for the device's `{lat, lng}`. It never prompts: without permission, `data` is null. */
export function usePermittedPosition(options) {
  const { location } = useDevice();
  return useQuery({
    queryKey: ['devicePosition'],
    queryFn: () => readPermittedPosition(location),
    networkMode: 'always',
    staleTime: 0,
    ...options,
  });
}
