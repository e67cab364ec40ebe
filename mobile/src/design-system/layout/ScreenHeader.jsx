import {StyleSheet} from 'react-native';
import {IconButton} from '../components/IconButton';
import {Text} from '../components/Text';
import {ChevronLeftIcon} from '../icons';
import {useLayout} from '../theme/useLayout';
import {sizes} from '../tokens/spacing';
import {Row} from './Row';
import {Stack} from './Stack';

const LONG_TITLE_LENGTH = 18;

export function ScreenHeader({
  title,
  eyebrow,
  subtitle,
  onBack,
  backIcon = ChevronLeftIcon,
  backLabel = 'Back',
  actions,
}) {
  const {isTablet, isCompact, isLargeText} = useLayout();
  const isTitleSmall = isCompact || (!isTablet && title?.length > LONG_TITLE_LENGTH);

  return (
    <Row wrap gap="md" justify="flex-end" style={styles.header}>
      {onBack ? <IconButton icon={backIcon} label={backLabel} onPress={() => onBack()} /> : null}
      <Stack gap="none" style={[styles.titles, isLargeText && title ? styles.largeTitles : null]}>
        {eyebrow ? (
          <Text variant="secondary" maxFontSizeMultiplier={1.5}>
            {eyebrow}
          </Text>
        ) : null}
        {title ? (
          <Text
            variant={isTitleSmall ? 'titleSmall' : 'title'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="secondary" numberOfLines={3} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: sizes.touchTarget, alignContent: 'center'},
  titles: {flexGrow: 1, flexBasis: 0},
  // Below this width the actions move to their own line, so that no word of the title breaks.
  largeTitles: {flexBasis: 120},
});
