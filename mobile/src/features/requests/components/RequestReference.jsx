import {createThemedStyles, Stack, Text} from '../../../design-system';

export function RequestReference({reference}) {
  const styles = useStyles();

  return (
    <Stack gap="xxs" align="center" style={styles.panel}>
      <Text variant="secondary" color="primary">
        Your reference
      </Text>
      <Text
        variant="hero"
        color="primary"
        selectable
        maxFontSizeMultiplier={1.2}
        aria-label={[...reference].join(' ')}>
        {reference}
      </Text>
      <Text variant="secondary" color="primary" align="center">
        Mention it if you call or email us
      </Text>
    </Stack>
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  panel: {padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.primaryContainer},
}));
