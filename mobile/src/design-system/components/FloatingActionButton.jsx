import {PlusIcon} from '../icons';
import {useScreenInsets} from '../layout/useScreenInsets';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useToastClearance} from '../toast/useToastClearance';
import {sizes} from '../tokens/spacing';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function FloatingActionButton({label, ...touchableProps}) {
  const styles = useStyles();
  const bottom = useScreenInsets().bottom + sizes.gutter;
  useToastClearance(bottom + sizes.floatingButton);

  return (
    <Touchable aria-label={label} style={[styles.button, {bottom}]} {...touchableProps}>
      <Icon icon={PlusIcon} size={26} color="onPrimary" />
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
