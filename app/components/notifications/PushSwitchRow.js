import { useErrorToast } from '../../context/ToastContext.js';
import { usePushSwitchMutation } from '../../service/notifications.js';
import SwitchRow from '../ui/SwitchRow.js';
import { NOTIFICATION_KINDS } from './notificationKinds.js';

const PushSwitchRow = ({ kind, isOn, style }) => {
  const { label, description } = NOTIFICATION_KINDS[kind];
  const mutation = usePushSwitchMutation(kind, { onError: useErrorToast() });

  return (
    <SwitchRow
      label={label}
      description={description}
      isOn={mutation.isPending ? mutation.variables : isOn}
      onToggle={mutation.mutate}
      style={style}
    />
  );
};

export default PushSwitchRow;
