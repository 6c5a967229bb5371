import { useDevice } from '../../context/DeviceContext.js';
import Notice from './Notice.js';

/** Explains why a request to the camera, photo library or GPS failed. */
const DeviceNotice = ({ message, tone, hasSettingsLink = false }) => {
  const { system } = useDevice();

  return (
    <Notice
      message={message}
      tone={tone}
      actionLabel="Open Settings"
      onAction={hasSettingsLink ? () => system.openAppSettings() : undefined}
    />
  );
};

export default DeviceNotice;
