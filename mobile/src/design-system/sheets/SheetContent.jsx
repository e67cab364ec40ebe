import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../components/IconButton';
import {Text} from '../components/Text';
import {XIcon} from '../icons';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {ScrollIntoViewContext, useScrollIntoView} from '../layout/useScrollIntoView';
import {createThemedStyles} from '../theme/createThemedStyles';
import {spacing} from '../tokens/spacing';

/** The heading and `children` of a sheet, which scroll, and its `footer`, which stays in view. */
export function SheetContent({isOpen, title, subtitle, footer, isDismissible, onClose, children}) {
  const styles = useStyles();
  const bottomPadding = useSafeAreaInsets().bottom + spacing.lg;
  // The sheet takes its height from the scroll content, so that content reserves the footer's space.
  const [footerHeight, setFooterHeight] = useState(0);
  // The system scrolls a focused field into the scroll view, which must then end above the footer.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const {scrollRef, scrollIntoView} = useScrollIntoView(isKeyboardVisible ? 0 : footerHeight);

  return (
    <View role="dialog" aria-label={title} style={[styles.container, !isOpen && styles.closing]}>
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <Stack
          style={[
            styles.content,
            {paddingBottom: footer ? footerHeight + spacing.md : bottomPadding},
          ]}>
          <Row>
            <Stack gap="xxs" flex={1}>
              {title ? (
                <Text variant="titleSmall" role="heading" maxFontSizeMultiplier={1.5}>
                  {title}
                </Text>
              ) : null}
              {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            </Stack>
            <IconButton
              icon={XIcon}
              label="Close"
              variant="plain"
              isDisabled={!isDismissible}
              onPress={() => onClose()}
              style={styles.closeButton}
            />
          </Row>
          <ScrollIntoViewContext.Provider value={scrollIntoView}>
            {children}
          </ScrollIntoViewContext.Provider>
        </Stack>
      </BottomSheetScrollView>
      {footer ? (
        <Stack
          gap="sm"
          style={[
            styles.footer,
            !isKeyboardVisible && styles.overlay,
            {paddingBottom: bottomPadding},
          ]}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Stack>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, sizes}) => ({
  container: {flex: 1},
  // The second tap of a double tap must not submit the sheet again.
  closing: {pointerEvents: 'none'},
  content: {paddingHorizontal: sizes.gutter},
  closeButton: {alignSelf: 'flex-start', marginRight: -spacing.sm},
  overlay: {position: 'absolute', left: 0, right: 0, bottom: 0},
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: sizes.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
