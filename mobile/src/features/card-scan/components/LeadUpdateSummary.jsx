import {StyleSheet} from 'react-native';
import {DetailRow, RowGroup, Stack, Text} from '../../../design-system';
import {RECORD_FIELDS} from '../../pending-changes/recordFields';
import {useFieldFormatter} from '../../pending-changes/useFieldFormatter';
import {getCardUpdates} from '../cardFields';

/** Lists what saving the validated card `fields` changes on `lead`. */
export function LeadUpdateSummary({lead, fields}) {
  const formatField = useFieldFormatter();
  // A zero-width space lets a long email wrap before its "@". This text cannot be copied.
  const formatText = (name, value) => formatField(name, value).replace('@', '\u200B@');

  function renderUpdate([name, value]) {
    const previousText = lead[name] ? formatText(name, lead[name]) : null;
    return (
      <DetailRow key={name} label={RECORD_FIELDS[name].label}>
        <Stack gap="none" style={styles.values}>
          <Text variant="bodyBold" align="right">
            {formatText(name, value)}
          </Text>
          {previousText ? (
            <Text variant="secondary" align="right">
              was {previousText}
            </Text>
          ) : null}
        </Stack>
      </DetailRow>
    );
  }

  return (
    <Stack>
      <RowGroup>
        {Object.entries(getCardUpdates(lead, fields)).map(renderUpdate)}
        <DetailRow label="Card photo" value={lead.cardImagePath ? 'Replaced' : 'Added'} />
      </RowGroup>
      <Text variant="secondary">
        Everything else stays as it is, including the owner, source and status.
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({values: {flexGrow: 1, flexShrink: 1}});
