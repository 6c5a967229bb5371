import Button from '../ui/Button.js';
import { useBlockMutation } from './useBlockMutation.js';

const UnblockButton = ({ user }) => {
  const { mutate: setIsBlocked, isPending } = useBlockMutation(user);

  return (
    <Button
      label="Unblock"
      aria-label={`Unblock ${user.username}`}
      variant="soft"
      isCompact
      isLoading={isPending}
      onPress={() => setIsBlocked(false)}
    />
  );
};

export default UnblockButton;
