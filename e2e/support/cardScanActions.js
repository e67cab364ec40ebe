/** Opens Card Scan from the Leads tab, with the camera permission in `permissionStatus`. */
export async function openCardScan(app, permissionStatus = 'granted') {
  await app.withAdapters(
    ({camera}, status) => camera.setPermissionStatus(status),
    permissionStatus,
  );
  await app.openTab('Leads');
  await app.press('Scan a business card');
}

/** Photographs the image at `uri` and waits for the review form. */
export async function scanImage(app, uri) {
  await app.withAdapters(({camera}, imageUri) => camera.selectImage(imageUri), uri);
  await openCardScan(app);
  await app.press('Take photo');
  await app.waitForText('Check details');
}

/** Photographs the sample card of the person `cardName` and waits for the review form. */
export async function scanCard(app, cardName) {
  const sampleImages = await app.withAdapters(({camera}) => camera.sampleImages);
  await scanImage(app, sampleImages.find(({name}) => name === cardName).uri);
}
