import {useCallback, useState} from 'react';
import {EmptyState, Screen, SplitView, useLayout} from '../../../design-system';
import {InboxIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {EnquiryDetail} from '../components/EnquiryDetail';
import {EnquiryListPane} from '../components/EnquiryListPane';
import {useEnquiryList} from '../queueQueries';

export function EnquiriesScreen({navigation}) {
  const {isTablet} = useLayout();
  const [status, setStatus] = useState('open');
  const [selectedEnquiryId, setSelectedEnquiryId] = useState(null);
  const listQuery = useEnquiryList(status);
  const openEnquiryId = isTablet ? selectedEnquiryId : null;
  // A tablet starts on the first enquiry and stays on it after it is converted or closed.
  if (isTablet && !selectedEnquiryId && listQuery.data?.length > 0) {
    setSelectedEnquiryId(listQuery.data[0].id);
  }

  const handleOpenEnquiry = useCallback(
    enquiryId =>
      isTablet
        ? setSelectedEnquiryId(enquiryId)
        : navigation.navigate(ROUTES.enquiryDetail, {enquiryId}),
    [isTablet, navigation],
  );

  function handleStatusChange(nextStatus) {
    setStatus(nextStatus);
    setSelectedEnquiryId(null);
  }

  return (
    <SplitView
      list={
        <EnquiryListPane
          status={status}
          listQuery={listQuery}
          openEnquiryId={openEnquiryId}
          onStatusChange={handleStatusChange}
          onOpenEnquiry={handleOpenEnquiry}
          onBack={navigation.goBack}
        />
      }
      detail={
        openEnquiryId ? (
          <EnquiryDetail key={openEnquiryId} enquiryId={openEnquiryId} />
        ) : (
          <Screen>
            <EmptyState
              icon={InboxIcon}
              tone="neutral"
              message="The enquiry that you choose appears here."
            />
          </Screen>
        )
      }
    />
  );
}
