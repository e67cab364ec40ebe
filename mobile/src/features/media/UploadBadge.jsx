import {useSelector} from 'react-redux';
import {Badge} from '../../design-system';
import {CircleAlertIcon, CloudOffIcon, CloudUploadIcon} from '../../design-system/icons';
import {selectIsOffline} from '../../sync/connectionSlice';

/** The state of a photo in the upload queue. */
export function UploadBadge({upload}) {
  const isOffline = useSelector(selectIsOffline);

  if (upload.status === 'failed') {
    return <Badge tone="error" icon={CircleAlertIcon} label="Not uploaded" />;
  }
  if (isOffline) return <Badge tone="warning" icon={CloudOffIcon} label="Waiting to upload" />;
  return <Badge tone="info" icon={CloudUploadIcon} label="Uploading" />;
}
