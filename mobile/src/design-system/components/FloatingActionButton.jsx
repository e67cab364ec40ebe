import {useContext} from 'react';
import {PlusIcon} from '../icons';
import {useIsAboveTabBar, useScreenInsets} from '../layout/useScreenInsets';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useLayout} from '../theme/useLayout';
import {ToastVisibilityContext} from '../toast/toastContexts';
import {sizes} from '../tokens/spacing';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const TOAST_CLEARANCE = 76;

/** Moves up while a toast is visible, so that the toast's action never covers it. */
export function FloatingActionButton({icon = PlusIcon, label, ...touchableProps}) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const isToastVisible = useContext(ToastVisibilityContext);
  // A toast stays above the height of a tab bar, also on a screen that has none.
  const toastOffset = useIsAboveTabBar() ? 0 : sizes.tabBar;
  const toastClearance = toastOffset + TOAST_CLEARANCE * Math.max(useLayout().fontScale, 1);
  const bottom = insets.bottom + sizes.gutter + (isToastVisible ? toastClearance : 0);

  return (
    <Touchable aria-label={label} style={[styles.button, {bottom}]} {...touchableProps}>
      <Icon icon={icon} size={26} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  button: {
    position: 'absolute',
    right: sizes.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
