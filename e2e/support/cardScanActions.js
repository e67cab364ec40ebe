// The time for which the app waits for a scan.
const RECOGNITION_TIMEOUT_MS = 30_000;

/** Opens Card Scan from the Leads tab, with the camera permission in `permissionStatus`. */
export async function openCardScan(app, permissionStatus = 'granted') {
  await app.withAdapters(
    ({camera}, status) => camera.setPermissionStatus(status),
    permissionStatus,
  );
  await app.openTab('Leads');
  await app.press('Scan a business card');
}

async function scanUri(app, uri) {
  await app.withAdapters(({camera}, imageUri) => camera.selectImage(imageUri), uri);
  await openCardScan(app);
  await app.press('Take photo');
  await app.waitForText('Check details');
}

/** Photographs the image in the buffer `jpeg` and waits for the review form. */
export function scanImage(app, jpeg) {
  return scanUri(app, `data:image/jpeg;base64,${jpeg.toString('base64')}`);
}

/** Photographs the sample card of the person `cardName` and waits for the review form. */
export async function scanCard(app, cardName) {
  const sampleImages = await app.withAdapters(({camera}) => camera.sampleImages);
  await scanUri(app, sampleImages.find(({name}) => name === cardName).uri);
}

/** Waits until the review form shows the result of recognition, a failure included. */
export function waitForRecognition(app) {
  return app
    .getByText(/^Reading the card/)
    .waitFor({state: 'hidden', timeout: RECOGNITION_TIMEOUT_MS});
}
