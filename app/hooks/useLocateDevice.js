import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext.js';
import { getErrorMessage } from '../service/apiClient.js';

const FAILURE_MESSAGES = {
  denied: 'Location is off for Scanline Scout. Turn it on, or enter a place.',
  unavailable: "We couldn't find your location. Try again, or enter a place.",
};

/**
 * `locateDevice()` asks for the position, prompting if needed, and awaits `onLocated({lat, lng})`.
 * It never rejects: after a failure, `notice` holds the props of a `DeviceNotice` that explains it.
 */
export function useLocateDevice(onLocated) {
  const { location } = useDevice();
  const {
    mutateAsync,
    reset,
    isPending,
    error,
    data: status,
  } = useMutation({
    mutationFn: async () => {
      const result = await location.getCurrentPosition();
      if (result.status === 'located') {
        await onLocated(result);
      }
      return result.status;
    },
  });

  const notice = {
    tone: 'warning',
    message: error ? getErrorMessage(error) : FAILURE_MESSAGES[status],
    hasSettingsLink: status === 'denied',
  };
  const locateDevice = () => mutateAsync().catch(() => {});
  return { locateDevice, isLocating: isPending, notice, clearNotice: reset };
}
