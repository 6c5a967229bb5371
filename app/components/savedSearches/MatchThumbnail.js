import { useTheme } from '../../context/ThemeContext.js';
import SetThumbnail from '../sets/SetThumbnail.js';
import { useOpenSet } from '../sets/useOpenSet.js';
import Touchable from '../ui/Touchable.js';

const MatchThumbnail = ({ set }) => {
  const { tw } = useTheme();

  return (
    <Touchable aria-label={set.title} onPress={useOpenSet(set)} style={tw`w-1/4 px-1`}>
      <SetThumbnail set={set} style={tw`aspect-square w-full rounded-lg`} />
    </Touchable>
  );
};

export default MatchThumbnail;
