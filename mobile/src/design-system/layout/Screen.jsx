import {ScrollView, View} from 'react-native';
import {sizes, spacing} from '../tokens/spacing';
import {BottomClearanceContext} from './BottomClearanceContext';
import {ScreenFooter} from './ScreenFooter';
import {ScreenFrame} from './ScreenFrame';
import {screenStyles} from './screenStyles';
import {useRefreshControl} from './useRefreshControl';
import {useScreenInsets} from './useScreenInsets';

const MAX_WIDTHS = {narrow: sizes.formWidth, regular: sizes.contentWidth, full: undefined};

/** With `isScrollable` false, `children` fill the screen without gutters, as a `List` needs. */
export function Screen({
  width = 'regular',
  isScrollable = true,
  isRefreshing,
  onRefresh,
  footer,
  footerWidth = width,
  floatingAction,
  children,
  ...frameProps
}) {
  const insets = useScreenInsets();
  const refreshControl = useRefreshControl({isRefreshing, onRefresh});
  const maxWidth = MAX_WIDTHS[width];
  const bottomClearance =
    (footer ? 0 : insets.bottom) + (floatingAction ? sizes.floatingButton + spacing.lg : 0);

  return (
    <ScreenFrame maxWidth={maxWidth} {...frameProps}>
      <View style={screenStyles.fill}>
        {isScrollable ? (
          <ScrollView
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              screenStyles.column,
              screenStyles.padded,
              {maxWidth, paddingBottom: bottomClearance + spacing.lg},
            ]}>
            {children}
          </ScrollView>
        ) : (
          <BottomClearanceContext.Provider value={bottomClearance}>
            <View style={[screenStyles.fill, screenStyles.column, {maxWidth}]}>{children}</View>
          </BottomClearanceContext.Provider>
        )}
        {floatingAction}
      </View>
      {footer ? <ScreenFooter maxWidth={MAX_WIDTHS[footerWidth]}>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}
