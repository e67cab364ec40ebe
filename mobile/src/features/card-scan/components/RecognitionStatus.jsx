import {useSelector} from 'react-redux';
import {Banner, Row, Spinner, Text} from '../../../design-system';
import {CloudOffIcon} from '../../../design-system/icons';
import {selectIsConnected} from '../../../sync/connectionSlice';
import {hasCardDetails} from '../cardFields';

function getFailureTitle(error, isConnected) {
  if (error.status === null && !isConnected) return 'You’re offline';
  return error.code === 'scan_busy' ? 'Card reading is busy' : 'Could not read the card';
}

/** Shows that the card is being read, or why the form is empty. */
export function RecognitionStatus({recognition: {result, error, retry}}) {
  const isConnected = useSelector(selectIsConnected);

  if (error) {
    return (
      <Banner
        tone="warning"
        icon={isConnected ? undefined : CloudOffIcon}
        title={getFailureTitle(error, isConnected)}
        message="Type the details from the photo. It is saved with the lead."
        actionLabel={isConnected ? 'Try again' : undefined}
        onAction={retry}
      />
    );
  }
  if (!result) {
    return (
      <Row>
        <Spinner label="Reading the card" />
        <Text variant="secondary">Reading the card… You can start typing.</Text>
      </Row>
    );
  }
  if (hasCardDetails(result)) return null;
  return (
    <Banner
      tone="warning"
      title="No details found"
      message="Retake the photo closer and in good light, or type the details."
    />
  );
}
