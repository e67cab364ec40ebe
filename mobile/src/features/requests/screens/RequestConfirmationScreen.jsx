import {ENQUIRY_KIND_LABELS} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {Button, Grid, Screen} from '../../../design-system';
import {PencilIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {RemoveRequestButton} from '../components/RemoveRequestButton';
import {RequestReference} from '../components/RequestReference';
import {RequestStatus} from '../components/RequestStatus';
import {RequestSummary} from '../components/RequestSummary';
import {selectRequest} from '../requestOutbox';

/** Follows one request from the form to its reference. My requests opens it too. */
export function RequestConfirmationScreen({navigation, route}) {
  const {requestId} = route.params;
  const request = useSelector(state => selectRequest(state, requestId));
  // The request is absent only between its removal and the end of the back transition.
  if (!request) return <Screen onBack={navigation.goBack} />;
  const {fields, status, reference} = request;

  const footer =
    status === 'refused' ? (
      <Button
        label="Edit and send again"
        icon={PencilIcon}
        onPress={() => navigation.replace(ROUTES.enquiryForm, {requestId})}
      />
    ) : (
      <Grid>
        <Button
          variant="tonal"
          label="My requests"
          onPress={() => navigation.popTo(ROUTES.myRequests)}
        />
        <Button label="Done" onPress={() => navigation.goBack()} />
      </Grid>
    );

  return (
    <Screen
      title={ENQUIRY_KIND_LABELS[fields.kind]}
      width="narrow"
      onBack={navigation.goBack}
      actions={
        status === 'queued' ? null : (
          <RemoveRequestButton request={request} onRemoved={() => navigation.goBack()} />
        )
      }
      footer={footer}>
      <RequestStatus request={request} />
      {reference ? <RequestReference reference={reference} /> : null}
      <RequestSummary fields={fields} />
    </Screen>
  );
}
