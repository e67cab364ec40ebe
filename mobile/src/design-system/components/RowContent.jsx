import {StyleSheet} from 'react-native';
import {Stack} from '../layout/Stack';
import {spacing} from '../tokens/spacing';
import {IconTile} from './IconTile';
import {Text} from './Text';

// At 200%, a word of this length is wider than a phone's row and would break between letters.
const LONG_WORD_PATTERN = /[^\s-]{16}/;
const LONG_WORD_MULTIPLIER = 1.6;

/** The leading icon and two lines of text that menu, switch and option rows share. */
export function RowContent({icon, tone, leading, title, titleColor, subtitle, children}) {
  return (
    <>
      {icon ? <IconTile icon={icon} tone={tone} size={36} /> : leading}
      <Stack gap="none" flex={1}>
        <Text
          variant="bodyBold"
          color={titleColor}
          maxFontSizeMultiplier={LONG_WORD_PATTERN.test(title) ? LONG_WORD_MULTIPLIER : undefined}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </Stack>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  fill: {flex: 1},
});
