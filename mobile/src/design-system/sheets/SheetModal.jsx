import {BottomSheetBackdrop, BottomSheetModal} from '@gorhom/bottom-sheet';
import {useCallback} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useLayout} from '../theme/useLayout';
import {spacing} from '../tokens/spacing';
import {SheetContent} from './SheetContent';
import {InsideSheetContext} from './sheetContexts';
import {useSheetLifecycle} from './useSheetLifecycle';

const MAX_WIDTH = 560;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = {duration: 220};

export function SheetModal({
  isOpen,
  onClose,
  onClosed,
  isDismissible = true,
  isFullHeight = false,
  ...contentProps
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
      <InsideSheetContext.Provider value={true}>
        <SheetContent
          isOpen={isOpen}
          isDismissible={isDismissible}
          onClose={onClose}
          {...contentProps}
        />
      </InsideSheetContext.Provider>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({colors, radius}) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {width: 36, backgroundColor: colors.outline, opacity: 0.5},
}));
