import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatCount } from '../../utils/plural.js';
import Button from '../ui/Button.js';

const NewSetsButton = ({ count, onPress }) => {
  const { tw } = useTheme();
  const bottom = useBottomInset();
  const isOnline = useIsOnline();

  if (count === 0 || !isOnline) {
    return null;
  }
  return (
    <Button
      label={count < PAGE_SIZE ? formatCount(count, 'new set') : `${PAGE_SIZE}+ new sets`}
      icon="arrow-up"
      isCompact
      onPress={onPress}
      style={[tw`absolute mb-2 self-center rounded-full px-4 shadow-floating`, { bottom }]}
    />
  );
};

export default NewSetsButton;
