import {StyleSheet} from 'react-native';
import {Stack} from '../layout/Stack';
import {spacing} from '../tokens/spacing';
import {IconTile} from './IconTile';
import {Text} from './Text';

/** The leading icon and two lines of text that menu, switch and option rows share. */
export function RowContent({icon, tone, leading, title, titleColor, subtitle, children}) {
  return (
    <>
      {icon ? <IconTile icon={icon} tone={tone} size={36} /> : leading}
      <Stack gap="none" flex={1}>
        <Text variant="bodyBold" color={titleColor}>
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
