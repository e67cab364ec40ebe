import {useDispatch, useSelector} from 'react-redux';
import {EmptyState, List, Screen} from '../../../design-system';
import {ClipboardListIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {AskQuestionButton} from '../../catalog/components/AskQuestionButton';
import {useQueryRefresh} from '../../sync-status/useQueryRefresh';
import {RequestCard} from '../components/RequestCard';
import {UnsentRequestsBanner} from '../components/UnsentRequestsBanner';
import {selectRequests, sendQueuedRequests} from '../requestOutbox';

export function MyRequestsScreen({navigation}) {
  const dispatch = useDispatch();
  const requests = useSelector(selectRequests);
  const refreshProps = useQueryRefresh(() => dispatch(sendQueuedRequests()));

  function renderRequest({item: request}) {
    return (
      <RequestCard
        request={request}
        onPress={() => navigation.navigate(ROUTES.enquiryConfirmation, {requestId: request.id})}
      />
    );
  }

  return (
    <Screen
      title="My requests"
      subtitle="Made on this device"
      width="narrow"
      isScrollable={false}
      onBack={navigation.goBack}
      banner={<UnsentRequestsBanner requests={requests} />}>
      <List
        data={requests}
        renderItem={renderRequest}
        emptyState={
          <EmptyState
            icon={ClipboardListIcon}
            title="No requests yet"
            message="Your enquiries and quote requests appear here with their references.">
            <AskQuestionButton variant="primary" />
          </EmptyState>
        }
        {...refreshProps}
      />
    </Screen>
  );
}
