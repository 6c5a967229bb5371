import { KeyboardAvoidingView, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import FormScrollView from './FormScrollView.js';
import ScreenHeader from './ScreenHeader.js';

/** The frame of a screen. `header` replaces the standard header, and `footer` is pinned. */
const Screen = ({
  title,
  subtitle,
  actions,
  isTab = false,
  isGrouped = false,
  isScrollable = false,
  header,
  footer,
  children,
}) => {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that padding may slide underneath it.
      keyboardVerticalOffset={-bottomInset}
      style={tw.style('flex-1', isGrouped ? 'bg-grouped' : 'bg-page')}
    >
      {header ?? <ScreenHeader title={title} subtitle={subtitle} actions={actions} isTab={isTab} />}
      {isScrollable ? (
        <FormScrollView
          contentContainerStyle={[tw`grow`, { paddingBottom: footer ? 0 : bottomInset }]}
        >
          <View style={tw`column grow gap-4 p-4`}>{children}</View>
        </FormScrollView>
      ) : (
        <View style={tw`flex-1`}>{children}</View>
      )}
      {footer && (
        <View style={[tw`border-t border-border bg-card`, { paddingBottom: bottomInset }]}>
          <View style={tw`column gap-2 px-4 py-3`}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

export default Screen;
