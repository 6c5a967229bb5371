import { useConfirm } from '../../context/ConfirmContext.js';
import Button from '../ui/Button.js';

const SendSpotButton = ({ set, recipient, isDisabled, onSend }) => {
  const confirm = useConfirm();

  const handlePress = async () => {
    const isConfirmed = await confirm({
      tone: 'accent',
      icon: 'location-outline',
      title: 'Send the exact spot?',
      message: `Only ${recipient.username} will see exactly where you logged “${set.title}”. You can't take it back.`,
      confirmLabel: 'Send spot',
    });
    if (isConfirmed) {
      onSend();
    }
  };

  return (
    <Button
      label="Send exact spot"
      icon="location"
      variant="soft"
      isCompact
      isDisabled={isDisabled}
      onPress={handlePress}
    />
  );
};

export default SendSpotButton;
