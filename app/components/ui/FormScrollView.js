import { useImperativeHandle, useRef } from 'react';
import { Animated, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';

// Leaves room for the field's error message or a row of suggestions.
const FOCUSED_INPUT_MARGIN = 72;
const CHILD_MARGIN = 12;

/**
 * A scroll view that keeps the focused input visible when the keyboard shrinks it.
 * `ref.scrollToChild(view)` brings a view as near to the top as the content allows.
 */
const FormScrollView = ({ ref, children, ...scrollViewProps }) => {
  const { tw } = useTheme();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToChild = (child) => {
    const viewport = scrollViewRef.current.getBoundingClientRect();
    const content = contentRef.current.getBoundingClientRect();
    const childY = child.getBoundingClientRect().top - content.top - CHILD_MARGIN;
    const y = Math.max(0, Math.min(childY, content.height - viewport.height));
    scrollViewRef.current.scrollTo({ y });
  };
  useImperativeHandle(ref, () => ({ scrollToChild }));

  const revealFocusedInput = () => {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current?.contains(input)) {
      return;
    }
    const viewport = scrollViewRef.current.getBoundingClientRect();
    const content = contentRef.current.getBoundingClientRect();
    const inputBottom = input.getBoundingClientRect().bottom;
    const targetBottom = Math.min(inputBottom + FOCUSED_INPUT_MARGIN, content.bottom);
    if (targetBottom > viewport.bottom) {
      scrollViewRef.current.scrollTo({ y: targetBottom - content.top - viewport.height });
    }
  };

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      onLayout={revealFocusedInput}
      // iOS would clamp scrollTo to the view's height before the keyboard's layout animation.
      scrollToOverflowEnabled
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    >
      <View ref={contentRef} style={tw`grow`}>
        {children}
      </View>
    </Animated.ScrollView>
  );
};

export default FormScrollView;
