import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDevice } from '../../context/DeviceContext.js';

const NOTICES_BY_STATUS = {
  denied: {
    tone: 'warning',
    message: 'Location access is off. Allow it in Settings, or type a postal code or town.',
    hasSettingsLink: true,
  },
  unavailable: {
    tone: 'warning',
    message: "We couldn't get your location. Try again, or type a postal code or town.",
  },
};

/**
 * Fills the `position` value of `form` from GPS, and falls back to a typed place when that fails.
 * With `isAutomatic` it starts at once if the permission is already granted.
 */
export function usePositionFix(form, { isAutomatic }) {
  const { location } = useDevice();
  const pendingFix = useRef(null);
  const [notice, setNotice] = useState(null);

  const readPosition = async (shouldDirty) => {
    const { status, lat, lng } = await location.getCurrentPosition();
    pendingFix.current = null;
    if (status === 'located') {
      form.setValue('position', { lat, lng }, { shouldDirty });
    } else if (form.getValues('placeMode') === 'gps') {
      form.setValue('placeMode', 'postalCode');
      setNotice(NOTICES_BY_STATUS[status]);
    }
  };

  const startFix = ({ shouldDirty }) => {
    setNotice(null);
    form.setValue('placeMode', 'gps');
    form.setValue('position', null);
    pendingFix.current ??= readPosition(shouldDirty);
  };

  const startAutomaticFix = useEffectEvent(async () => {
    if (isAutomatic && (await location.hasPermission())) {
      startFix({ shouldDirty: false });
    }
  });

  useEffect(() => {
    startAutomaticFix();
  }, []);

  return {
    notice,
    clearNotice: () => setNotice(null),
    requestPosition: () => startFix({ shouldDirty: true }),
    /** Resolves when the form no longer depends on a fix that is under way. */
    waitForPosition: () => (form.getValues('placeMode') === 'gps' ? pendingFix.current : null),
  };
}
