import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext.js';
import Notice from '../ui/Notice.js';
import { useEnablePush, usePushStatus } from './usePushStatus.js';

const MESSAGES_BY_STATUS = {
  denied: 'Notifications are off, so alerts appear in Activity only.',
  unavailable: "This phone couldn't register for notifications, so alerts appear in Activity only.",
  unsupported: "This server can't notify your phone, so alerts appear in Activity only.",
};

/** Explains why pushes will not reach this phone. */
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

  const action = hasRequestedPermission
    ? { actionLabel: 'Open Settings', onAction: system.openAppSettings }
    : { actionLabel: 'Turn on', onAction: handleTurnOn };

  return (
    <Notice
      tone={status === 'unsupported' ? 'neutral' : 'warning'}
      icon="notifications-off"
      message={MESSAGES_BY_STATUS[status]}
      {...(status === 'denied' && action)}
    />
  );
};

export default PushNotice;
