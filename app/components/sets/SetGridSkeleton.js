import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Skeleton from '../ui/Skeleton.js';

const SetGridSkeleton = ({ cardCount, cardStyle }) => {
  const { tw } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading sets"
      style={tw`flex-row flex-wrap gap-y-2`}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} style={[tw`overflow-hidden rounded-lg bg-tile`, cardStyle]}>
          <Skeleton style={tw`aspect-4/3 w-full rounded-none`} />
          <View style={tw`gap-2.5 px-2 py-3`}>
            <Skeleton style={tw`h-4 w-2/5`} />
            <Skeleton style={tw`h-3 w-full`} />
            <Skeleton style={tw`h-3 w-4/5`} />
            <Skeleton style={tw`h-3 w-1/2`} />
          </View>
        </View>
      ))}
    </View>
  );
};

export default SetGridSkeleton;
