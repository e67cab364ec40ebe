import {useState} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useToastClearance} from '../toast/useToastClearance';
import {sizes, spacing} from '../tokens/spacing';
import {Stack} from './Stack';
import {useScreenInsets} from './useScreenInsets';

export function ScreenFooter({maxWidth, onHeightChange, children}) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  function handleLayout({nativeEvent: {layout}}) {
    setHeight(layout.height);
    onHeightChange?.(layout.height);
  }

  return (
    <View onLayout={handleLayout} style={[styles.bar, {paddingBottom: insets.bottom + spacing.md}]}>
      <Stack gap="sm" style={[styles.content, {maxWidth}]}>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {width: '100%', alignSelf: 'center', paddingHorizontal: sizes.gutter},
}));
