import {View} from 'react-native';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {CircleAlertIcon, CircleCheckIcon, TriangleAlertIcon} from '../icons';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useLayout} from '../theme/useLayout';
import {sizes} from '../tokens/spacing';
import {hideToast} from './toast';

const ICON_BY_TONE = {success: CircleCheckIcon, warning: TriangleAlertIcon, error: CircleAlertIcon};

export function Snackbar({message, tone, actionLabel, onAction, marginBottom}) {
  const styles = useStyles();
  const width = useLayout().width - 2 * sizes.gutter;
  const icon = ICON_BY_TONE[tone];

  function handleAction() {
    hideToast();
    onAction();
  }

  return (
    <View role="status" style={[styles.snackbar, {width, marginBottom}]}>
      {icon ? (
        <Icon icon={icon} color={tone === 'success' ? 'onInverseSurface' : 'inverseWarning'} />
      ) : null}
      <Text color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {actionLabel ? (
        <Touchable onPress={handleAction} style={styles.action}>
          <Text variant="bodyBold" color="inverseAction">
            {actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius, shadows, spacing}) => ({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: {flex: 1, paddingVertical: spacing.lg},
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
