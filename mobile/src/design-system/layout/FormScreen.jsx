import {useState} from 'react';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useLayout} from '../theme/useLayout';
import {sizes, spacing} from '../tokens/spacing';
import {ScreenFooter} from './ScreenFooter';
import {ScreenFrame} from './ScreenFrame';
import {screenStyles} from './screenStyles';
import {useKeyboardHeight} from './useKeyboardHeight';
import {useScreenInsets} from './useScreenInsets';
import {ScrollIntoViewContext, useScrollIntoView} from './useScrollIntoView';

// Keeps the rest of the focused field and its error message visible below the caret.
const CARET_CLEARANCE = 48;

export function FormScreen({footer, children, ...frameProps}) {
  const insets = useScreenInsets();
  const {fontScale} = useLayout();
  const {scrollRef, scrollIntoView} = useScrollIntoView(useKeyboardHeight());
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home bar, so the footer's inset slides behind the keyboard.
  const footerHeightAboveKeyboard = footer ? Math.max(footerHeight - insets.bottom, 0) : 0;
  const paddingBottom = (footer ? 0 : insets.bottom) + spacing.xl;

  return (
    <ScreenFrame maxWidth={sizes.formWidth} {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeightAboveKeyboard + CARET_CLEARANCE * fontScale}
        keyboardShouldPersistTaps="handled"
        style={screenStyles.fill}
        contentContainerStyle={[
          screenStyles.column,
          screenStyles.padded,
          {maxWidth: sizes.formWidth, paddingBottom},
        ]}>
        <ScrollIntoViewContext.Provider value={scrollIntoView}>
          {children}
        </ScrollIntoViewContext.Provider>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{opened: insets.bottom}}>
          <ScreenFooter maxWidth={sizes.formWidth} onHeightChange={setFooterHeight}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}
