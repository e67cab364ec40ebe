import {Text} from '../components/Text';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';

/** Puts a label above a control, and its error or hint below. */
export function Field({label, labelAccessory, error, hint, flex, containerRef, children}) {
  return (
    <Stack ref={containerRef} gap="xs" flex={flex}>
      {label ? (
        <Row wrap justify="space-between">
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          {labelAccessory}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Text variant="secondary" color="error" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </Stack>
  );
}
