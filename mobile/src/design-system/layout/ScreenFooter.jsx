import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {spacing} from '../tokens/spacing';
import {Stack} from './Stack';
import {useScreenInsets} from './useScreenInsets';

export function ScreenFooter({maxWidth, onLayout, children}) {
  const styles = useStyles();
  const insets = useScreenInsets();

  return (
    <View onLayout={onLayout} style={[styles.bar, {paddingBottom: insets.bottom + spacing.md}]}>
      <Stack gap="sm" style={[styles.content, {maxWidth}]}>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, sizes}) => ({
  bar: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {width: '100%', alignSelf: 'center', paddingHorizontal: sizes.gutter},
}));
