import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext.js';
import Notice from '../ui/Notice.js';
import { useEnablePush, usePushStatus } from './usePushStatus.js';

/** Explains why alerts will not reach this phone. */
const PushNotice = () => {
  const { system } = useDevice();
  const status = usePushStatus();
  const enablePush = useEnablePush();
  // iOS lists notifications in Settings only after the app has asked once.
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);

  const handleTurnOn = async () => {
    await enablePush();
    setHasRequestedPermission(true);
  };

  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        message="Notifications are off, so new matches only show here."
        actionLabel={hasRequestedPermission ? 'Open Settings' : 'Turn on'}
        onAction={hasRequestedPermission ? system.openAppSettings : handleTurnOn}
      />
    );
  }
  if (status === 'unavailable') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        message="This phone couldn't register for alerts. New matches still show here."
      />
    );
  }
  return null;
};

export default PushNotice;
