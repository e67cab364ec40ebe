import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StatusBar, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Card,
  createThemedStyles,
  HeroGradient,
  Stack,
  SunMark,
  Text,
  useLayout,
} from '../../../design-system';

const CARD_OVERLAP = 56;
// Leaves room for the main button below the focused field.
const KEYBOARD_CLEARANCE = 110;
// Up to this offset, the header is still behind the status bar on the smallest phone.
const BACKDROP_SCROLL_OFFSET = 96;

/** The brand header and form card of the signed-out account screens. */
export function AuthFrame({title, subtitle, footer, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const {height, isCompact} = useLayout();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={styles.page}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset.y > BACKDROP_SCROLL_OFFSET)
        }
        contentContainerStyle={{paddingBottom: insets.bottom + 16}}>
        {isFocused ? <StatusBar barStyle="light-content" /> : null}
        <View style={[styles.hero, {minHeight: height * 0.38, paddingTop: insets.top + 24}]}>
          <HeroGradient />
          <View style={styles.column}>
            <SunMark
              size={isCompact ? 190 : 264}
              style={[styles.sun, isCompact && styles.compactSun]}
            />
            <Stack gap="none" style={styles.brand}>
              <Text variant="hero" color="onHero" maxFontSizeMultiplier={1.1}>
                Sunward
              </Text>
              <Text color="onHeroSecondary" maxFontSizeMultiplier={1.1}>
                Solar sales, from doorstep to install
              </Text>
            </Stack>
          </View>
        </View>
        <Stack style={[styles.column, styles.content]}>
          <Card style={styles.card}>
            <Stack gap="xxs">
              <Text variant="titleSmall" role="heading">
                {title}
              </Text>
              <Text variant="secondary">{subtitle}</Text>
            </Stack>
            {children}
          </Card>
          {footer}
        </Stack>
      </KeyboardAwareScrollView>
      {isScrolled ? <View style={[styles.statusBarBackdrop, {height: insets.top}]} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, spacing}) => ({
  page: {flex: 1, backgroundColor: colors.background},
  // Keeps the light status bar legible when the card scrolls below it.
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: colors.heroStart,
  },
  hero: {justifyContent: 'flex-end', paddingBottom: CARD_OVERLAP + spacing.xxl, overflow: 'hidden'},
  column: {width: '100%', maxWidth: 480, alignSelf: 'center'},
  sun: {position: 'absolute', right: -52, bottom: -16},
  compactSun: {bottom: -30},
  brand: {paddingHorizontal: spacing.xl},
  content: {marginTop: -CARD_OVERLAP, paddingHorizontal: spacing.lg},
  card: {borderRadius: 24, padding: spacing.sm},
}));
