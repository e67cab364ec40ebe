import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useLayout} from '../theme/useLayout';
import {HeroGradient} from './HeroGradient';
import {SunMark} from './SunMark';
import {Touchable} from './Touchable';

const SUN_SIZE = 168;

/**
 * `sunPosition` is 'top' or 'center'. `children` stay clear of the sun; `footer` spans the card.
 * Large text needs the whole width, so it hides the sun.
 */
export function HeroCard({sunPosition = 'top', footer, onPress, children, ...containerProps}) {
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.card} {...containerProps}>
      <HeroGradient />
      {isLargeText ? null : (
        <View style={[styles.sun, styles[sunPosition]]}>
          <SunMark size={SUN_SIZE} />
        </View>
      )}
      <View style={isLargeText ? null : styles.content}>{children}</View>
      {footer}
    </Container>
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  card: {
    gap: spacing.sm,
    padding: 18,
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: colors.heroEnd,
  },
  content: {marginRight: 68},
  sun: {position: 'absolute', right: -34},
  top: {top: -44},
  center: {top: 0, bottom: 0, justifyContent: 'center'},
}));
