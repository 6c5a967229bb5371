import { useDevice } from '../../context/DeviceContext.js';
import Notice from '../ui/Notice.js';

/** Explains why the camera, library or GPS gave nothing. */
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
