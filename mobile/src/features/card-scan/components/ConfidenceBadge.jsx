import {StyleSheet} from 'react-native';
import {Badge} from '../../../design-system';
import {CheckIcon} from '../../../design-system/icons';
import {isLowConfidence} from '../cardFields';

/** `confidence` is from 0 to 1. */
export function ConfidenceBadge({confidence}) {
  const percentage = `${Math.round(confidence * 100)}%`;

  if (isLowConfidence(confidence)) {
    return <Badge tone="warning" label={`${percentage} · please check`} style={styles.badge} />;
  }
  return (
    <Badge
      accessible
      aria-label={`${percentage} sure`}
      tone="success"
      icon={CheckIcon}
      label={percentage}
      style={styles.badge}
    />
  );
}

// The badge is 4 taller than a label. Without this margin, its field moves when it appears.
const styles = StyleSheet.create({badge: {marginTop: -4}});
