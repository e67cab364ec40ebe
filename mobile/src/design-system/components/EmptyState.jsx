import {StyleSheet} from 'react-native';
import {InboxIcon} from '../icons';
import {Stack} from '../layout/Stack';
import {useKeyboardHeight} from '../layout/useKeyboardHeight';
import {spacing} from '../tokens/spacing';
import {Button} from './Button';
import {IconTile} from './IconTile';
import {Text} from './Text';

/**
 * Centres itself in the free space above the keyboard. `isCompact` is for use inside a card.
 * `children` are further actions.
 */
export function EmptyState({
  icon = InboxIcon,
  tone,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  isCompact = false,
  children,
}) {
  const marginBottom = useKeyboardHeight();

  return (
    <Stack
      gap={isCompact ? 'md' : 'lg'}
      align="center"
      justify="center"
      style={isCompact ? styles.compact : [styles.regular, {marginBottom}]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 44 : 68} />
      <Stack gap="xs" style={styles.text}>
        {title ? (
          <Text variant={isCompact ? 'bodyBold' : 'heading'} role="heading" align="center">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={isCompact ? 'secondary' : 'body'} color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {actionLabel || children ? (
        <Stack gap="sm" style={styles.actions}>
          {actionLabel ? (
            <Button
              variant={isCompact ? 'tonal' : 'primary'}
              size={isCompact ? 'medium' : 'regular'}
              label={actionLabel}
              icon={actionIcon}
              onPress={onAction}
            />
          ) : null}
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  regular: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl},
  compact: {padding: spacing.md},
  text: {width: '100%', maxWidth: 340},
  actions: {minWidth: 200, maxWidth: '100%'},
});
