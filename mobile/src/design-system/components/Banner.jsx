import {isValidElement, useContext, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {CircleAlertIcon, CircleCheckIcon, InfoIcon, TriangleAlertIcon} from '../icons';
import {Row} from '../layout/Row';
import {ScrollIntoViewContext} from '../layout/useScrollIntoView';
import {useLayout} from '../theme/useLayout';
import {useTheme} from '../theme/useTheme';
import {tones} from '../tokens/colors';
import {radius} from '../tokens/radius';
import {spacing} from '../tokens/spacing';
import {Button} from './Button';
import {InlineIcon} from './InlineIcon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ICON_BY_TONE = {error: CircleAlertIcon, warning: TriangleAlertIcon, success: CircleCheckIcon};

// The actions move below the text when they would leave it less than this width.
const TEXT_WIDTH = {short: 165, long: 220};
const MAX_SHORT_TEXT_LENGTH = 32;

function getSummaryBasis({title, message, isLargeText}) {
  if (isLargeText) return '100%';
  const isLong = [title, message].some(
    text => isValidElement(text) || text?.length > MAX_SHORT_TEXT_LENGTH,
  );
  return isLong ? TEXT_WIDTH.long : TEXT_WIDTH.short;
}

/**
 * `isCompact` puts the title and message on one line. `actions` takes small buttons. In a form or
 * a sheet, an error scrolls into view when it appears.
 */
export function Banner({
  tone = 'primary',
  icon,
  title,
  message,
  isCompact = false,
  actionLabel,
  onAction,
  actions,
  onPress,
}) {
  const {colors} = useTheme();
  const {isLargeText} = useLayout();
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const containerRef = useRef(null);
  const {foreground, background} = tones[tone];
  const Summary = onPress ? Touchable : View;
  const summaryProps = onPress
    ? {onPress, hitSlop: spacing.md}
    : {accessible: true, role: tone === 'error' ? 'alert' : 'status'};

  useEffect(() => {
    if (tone === 'error') scrollIntoView?.(containerRef);
  }, [scrollIntoView, tone]);

  return (
    <Row
      ref={containerRef}
      wrap
      justify="flex-end"
      style={[styles.banner, isCompact && styles.compact, {backgroundColor: colors[background]}]}>
      <Summary
        aria-live="polite"
        style={[styles.summary, {flexBasis: getSummaryBasis({title, message, isLargeText})}]}
        {...summaryProps}>
        <InlineIcon
          icon={icon ?? ICON_BY_TONE[tone] ?? InfoIcon}
          size={isCompact ? 16 : 20}
          color={foreground}
        />
        <View style={[styles.text, isCompact && styles.inlineText]}>
          {title ? (
            <Text variant={message && !isCompact ? 'bodyBold' : 'label'} color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="secondary" color={foreground}>
              {message}
            </Text>
          ) : null}
        </View>
      </Summary>
      {actionLabel ? (
        <Button variant="surface" size="small" label={actionLabel} onPress={onAction} />
      ) : null}
      {actions ? <Row wrap>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {padding: spacing.md, borderRadius: radius.control},
  compact: {paddingVertical: spacing.sm, borderRadius: spacing.md},
  summary: {flexDirection: 'row', alignItems: 'center', gap: 10, flexGrow: 1},
  text: {flex: 1},
  inlineText: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
