import {ROUTES} from '../../../navigation/routeNames';
import {CameraCapture} from '../../camera/CameraCapture';

// A common business card measures 90 by 55 mm.
const CARD_ASPECT_RATIO = 90 / 55;

export function CardScanScreen({navigation}) {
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
