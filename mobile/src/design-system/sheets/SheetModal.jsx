import {BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useCallback} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../components/IconButton';
import {Text} from '../components/Text';
import {XIcon} from '../icons';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useLayout} from '../theme/useLayout';
import {spacing} from '../tokens/spacing';
import {InsideSheetContext} from './sheetContexts';
import {useSheetLifecycle} from './useSheetLifecycle';

const MAX_WIDTH = 560;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = {duration: 220};

export function SheetModal({
  isOpen,
  onClose,
  onClosed,
  title,
  subtitle,
  footer,
  isDismissible = true,
  isFullHeight = false,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width, height} = useLayout();
  const {modalRef, handleChange, handleDismiss} = useSheetLifecycle({
    isOpen,
    isDismissible,
    onClose,
    onClosed,
  });
  const topInset = insets.top + spacing.xl;

  const renderBackdrop = useCallback(
    backdropProps => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissible ? 'close' : 'none'}
      />
    ),
    [isDismissible],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would merge all of the content into one element on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      maxDynamicContentSize={height - topInset}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      style={{marginHorizontal: Math.max(width - MAX_WIDTH, 0) / 2}}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onChange={handleChange}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <InsideSheetContext.Provider value={true}>
          <Stack
            role="dialog"
            aria-label={title}
            style={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
            <Row>
              <Stack gap="xxs" flex={1}>
                {title ? (
                  <Text variant="titleSmall" role="heading">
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
            {children}
            {footer ? (
              <Stack gap="sm" style={styles.footer}>
                {footer}
              </Stack>
            ) : null}
          </Stack>
        </InsideSheetContext.Provider>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({colors, radius, sizes}) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {width: 36, backgroundColor: colors.outline, opacity: 0.5},
  content: {paddingHorizontal: sizes.gutter},
  closeButton: {alignSelf: 'flex-start', marginRight: -spacing.sm},
  footer: {paddingTop: spacing.sm},
}));
