import {createThemedStyles, Row, Stack, Text, useLayout} from '../../../design-system';
import {ItemOrderButtons} from './ItemOrderButtons';

const LEADING_WIDTH = 56;
// With less width than this for the text, the buttons move to their own line.
const MIN_TEXT_WIDTH = 64;

/** A product's image or video in a `RowGroup`. Other props go to `ItemOrderButtons`. */
export function OrderedItemRow({leading, title, subtitle, ...buttonProps}) {
  const styles = useStyles();
  const {fontScale} = useLayout();

  return (
    <Row wrap gap="none" justify="flex-end">
      <Row
        gap="md"
        style={[styles.summary, {flexBasis: LEADING_WIDTH + MIN_TEXT_WIDTH * fontScale}]}>
        {leading}
        <Stack gap="none" flex={1}>
          <Text variant="bodyBold">{title}</Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      </Row>
      <ItemOrderButtons {...buttonProps} />
    </Row>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  summary: {flexGrow: 1, paddingVertical: spacing.md},
}));
