import { useWantModel } from '../savedSearches/useWantModel.js';
import Button from '../ui/Button.js';

const WantButton = ({ model }) => {
  const { isWanted, isPending, toggleWanted } = useWantModel(model);

  return (
    <Button
      label={isWanted ? 'Wanted' : 'Want this'}
      icon={isWanted ? 'notifications' : 'notifications-outline'}
      variant={isWanted ? 'soft' : 'primary'}
      accessibilityHint={isWanted ? 'Removes the alert' : 'Alerts you when one is listed anywhere'}
      isLoading={isPending}
      onPress={toggleWanted}
    />
  );
};

export default WantButton;
