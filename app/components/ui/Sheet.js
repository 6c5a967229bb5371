import { View } from 'react-native';
import { View as AnimatableView } from 'react-native-animatable';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext.js';
import IconButton from './IconButton.js';
import Overlay from './Overlay.js';
import Text from './Text.js';

/** A modal panel at the bottom. `isTall` fixes its height, for content that changes size. */
const Sheet = ({ title, isTall = false, onClose, children, ...overlayProps }) => {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <Overlay label={title} onClose={onClose} style={tw`justify-end`} {...overlayProps}>
      <AnimatableView
        animation="slideInUp"
        duration={220}
        easing="ease-out"
        useNativeDriver
        style={[
          tw.style('column rounded-t-3xl bg-card', isTall ? 'max-h-170 flex-1' : 'shrink'),
          { paddingBottom: bottom + 8 },
        ]}
      >
        <View style={tw`flex-row items-center gap-2 py-2 pl-5 pr-2`}>
          <Text role="heading" variant="subheading" numberOfLines={2} style={tw`min-w-0 flex-1`}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
        </View>
        {children}
      </AnimatableView>
    </Overlay>
  );
};

export default Sheet;
