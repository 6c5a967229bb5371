import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext.js';
import Button from './Button.js';
import IconTile from './IconTile.js';
import Overlay from './Overlay.js';
import Text from './Text.js';

/** A centered modal card. `actions` is a list of `Button` props. */
const Dialog = ({
  icon,
  tone = 'accent',
  title,
  message,
  actions = [],
  children,
  ...overlayProps
}) => {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <Overlay
      label={title}
      style={[tw`items-center justify-center px-5`, { paddingBottom: bottom + 16 }]}
      {...overlayProps}
    >
      <View style={tw`w-full max-w-100 shrink gap-5 rounded-3xl bg-card py-6`}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={tw`grow-0`}
          contentContainerStyle={tw`gap-4 px-6`}
        >
          <View style={tw`items-center gap-2`}>
            {icon && <IconTile icon={icon} tone={tone} size={64} isRound style={tw`mb-1`} />}
            <Text role="heading" variant="heading" style={tw`max-w-full text-center`}>
              {title}
            </Text>
            {Boolean(message) && (
              <Text color="secondary" style={tw`text-center`}>
                {message}
              </Text>
            )}
          </View>
          {children}
        </ScrollView>
        {actions.length > 0 && (
          <View style={tw`flex-row flex-wrap gap-2 px-6`}>
            {actions.map((action) => (
              <Button key={action.label} style={tw`min-w-2/5 max-w-full grow`} {...action} />
            ))}
          </View>
        )}
      </View>
    </Overlay>
  );
};

export default Dialog;
