import { isAvailable } from '@scanline-scout/common/lifecycle.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { getFindHeadline } from '../../utils/setStatus.js';
import Text from '../ui/Text.js';

const FindHeadline = ({ set, variant }) => {
  const { tw } = useTheme();
  const headline = useClockValue((now) => getFindHeadline(set, now));
  const isConfirmed = useClockValue(
    (now) => set.lastSighting === 'still_there' && isAvailable(set, now),
  );

  return (
    <Text
      variant={variant}
      weight="semibold"
      color={isConfirmed ? 'success' : 'secondary'}
      style={tw`py-[2.5px]`}
    >
      {headline}
    </Text>
  );
};

export default FindHeadline;
