import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../../context/DeviceContext.js';
import { selectIsSignedIn } from '../../store/sessionSlice.js';
import { usePushStatus } from './usePushStatus.js';

/** Keeps the phone registered for alerts while a user is signed in. */
const PushRegistration = () => {
  const { push } = useDevice();
  const isSignedIn = useSelector(selectIsSignedIn);
  const wasSignedIn = useRef(isSignedIn);
  usePushStatus();

  // Not an effect cleanup: Android unmounts the app when it closes, and alerts must continue.
  useEffect(() => {
    if (wasSignedIn.current && !isSignedIn) {
      push.unregisterDevice();
    }
    wasSignedIn.current = isSignedIn;
  }, [isSignedIn, push]);

  return null;
};

export default PushRegistration;
