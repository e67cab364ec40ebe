import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {ROUTES} from '../../../navigation/routeNames';
import {CameraCapture} from '../../camera/CameraCapture';
import {selectDraftPhotoNames} from '../../forms/formDrafts';

// A common business card measures 90 by 55 mm.
const CARD_ASPECT_RATIO = 90 / 55;

/** Opens the camera, or the review of a card that the end of the app or session interrupted. */
export function CardScanScreen({navigation, route}) {
  const store = useStore();
  // On a retake, the draft of the discarded review is still being removed.
  const [draftFileName] = useState(() =>
    route.params?.isRetake ? undefined : selectDraftPhotoNames(store.getState())[0],
  );

  useEffect(() => {
    if (draftFileName) navigation.replace(ROUTES.cardReview, {fileName: draftFileName});
  }, [draftFileName, navigation]);

  if (draftFileName) return null;
  return (
    <CameraCapture
      title="Scan a card"
      reason="Sunward needs the camera to photograph a business card and fill in the lead for you."
      hint="Fit the card inside the frame. Tap to focus."
      guideAspectRatio={CARD_ASPECT_RATIO}
      fallback={{
        label: 'Enter details manually',
        onPress: () => navigation.replace(ROUTES.leadForm),
      }}
      onCapture={fileName => navigation.replace(ROUTES.cardReview, {fileName})}
      onClose={navigation.goBack}
    />
  );
}
