import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {spacing} from '../tokens/spacing';
import {ScreenHeader} from './ScreenHeader';
import {Stack} from './Stack';
import {useScreenInsets} from './useScreenInsets';

/** The background, safe areas and fixed top area that `Screen` and `FormScreen` share. */
export function ScreenFrame({maxWidth, banner, toolbar, children, ...headerProps}) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const hasHeader = Boolean(headerProps.title || headerProps.onBack || headerProps.actions);
  const insetStyle = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.frame, insetStyle]}>
      {hasHeader || banner || toolbar ? (
        <Stack style={[styles.top, {maxWidth}]}>
          {hasHeader ? <ScreenHeader {...headerProps} /> : null}
          {banner}
          {toolbar}
        </Stack>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, sizes}) => ({
  frame: {flex: 1, backgroundColor: colors.background},
  top: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));
