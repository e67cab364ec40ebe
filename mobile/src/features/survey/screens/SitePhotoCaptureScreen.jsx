import {SITE_PHOTO_LABELS} from '@sunward/domain';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {discardPhoto} from '../../../sync/discardPhoto';
import {CameraCapture} from '../../camera/CameraCapture';
import {useSaveAction} from '../../forms/useSaveAction';
import {SITE_PHOTO_APPEARANCE} from '../photoAppearance';
import {addSitePhoto} from '../surveyChanges';

export function SitePhotoCaptureScreen({navigation, route}) {
  const {files} = useAdapters();
  const saveAction = useSaveAction();
  const {dealId, leadId, label} = route.params;

  async function handleCapture(fileName) {
    const isSaved = await saveAction(addSitePhoto({dealId, leadId, label, fileName}));
    if (isSaved) navigation.goBack();
    else await discardPhoto(files, fileName);
  }

  return (
    <CameraCapture
      title={`${SITE_PHOTO_LABELS[label]} photo`}
      reason="Sunward uses the camera to photograph the site for the installers."
      hint={SITE_PHOTO_APPEARANCE[label].hint}
      shouldConfirm
      onCapture={handleCapture}
      onClose={navigation.goBack}
    />
  );
}
