import Button from '../ui/Button.js';
import { useBlocking } from './useBlocking.js';

const UnblockButton = ({ user }) => {
  const { unblockUser, isPending } = useBlocking(user);

  return (
    <Button
      label="Unblock"
      aria-label={`Unblock ${user.username}`}
      variant="soft"
      isCompact
      isLoading={isPending}
      onPress={unblockUser}
    />
  );
};

export default UnblockButton;
