import {useNavigation} from '@react-navigation/native';
import {MAX_SITE_PHOTO_COUNT, SITE_PHOTO_LABELS, SITE_PHOTO_LIMIT_MESSAGE} from '@sunward/domain';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {
  Banner,
  Button,
  ConfirmationSheet,
  Grid,
  Section,
  Text,
  useLayout,
} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {useSaveAction} from '../../forms/useSaveAction';
import {SITE_PHOTO_APPEARANCE} from '../photoAppearance';
import {deleteSitePhoto} from '../surveyChanges';
import {selectSitePhotos} from '../surveySelectors';
import {SitePhotoTile} from './SitePhotoTile';

function CaptureButtons({deal}) {
  const navigation = useNavigation();
  const {isCompact} = useLayout();

  return (
    <Grid gap="sm">
      {Object.entries(SITE_PHOTO_LABELS).map(([label, title]) => (
        <Button
          key={label}
          variant="tonal"
          size="medium"
          icon={isCompact ? undefined : SITE_PHOTO_APPEARANCE[label].icon}
          label={title}
          aria-label={`Add ${title.toLowerCase()} photo`}
          onPress={() =>
            navigation.navigate(ROUTES.sitePhotoCapture, {
              dealId: deal.id,
              leadId: deal.leadId,
              label,
            })
          }
        />
      ))}
    </Grid>
  );
}

/** A deal's photos. Each is saved as soon as it is taken, apart from the survey's answers. */
export function SitePhotos({deal}) {
  const saveAction = useSaveAction();
  const {isTablet} = useLayout();
  const photos = useSelector(state => selectSitePhotos(state, deal.id));
  const [selectedPhotoId, setSelectedPhotoId] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(photo) {
    setSelectedPhotoId(photo.id);
    setIsConfirming(true);
  }

  // The photo may have finished uploading while the sheet was open, so it is looked up now.
  function deleteSelectedPhoto() {
    const photo = photos.find(({id}) => id === selectedPhotoId);
    if (photo) saveAction(deleteSitePhoto(deal, photo), 'Photo deleted');
  }

  return (
    <Section title="Photos">
      {photos.length < MAX_SITE_PHOTO_COUNT ? (
        <>
          <Text variant="secondary">Tap to take a photo. No signal needed.</Text>
          <CaptureButtons deal={deal} />
        </>
      ) : (
        <Banner isCompact title={SITE_PHOTO_LIMIT_MESSAGE} />
      )}
      {photos.length > 0 ? (
        <Grid columnCount={isTablet ? 3 : 2}>
          {photos.map(photo => (
            <SitePhotoTile key={photo.id} photo={photo} onDelete={() => confirmDeletion(photo)} />
          ))}
        </Grid>
      ) : null}
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Delete this photo?"
        message="This cannot be undone."
        confirmLabel="Delete photo"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={deleteSelectedPhoto}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}
