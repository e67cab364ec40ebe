const MAXIMUM_ATTEMPT_COUNT = 8;
const SETTLE_INTERVAL_MS = 150;

/** Returns a PNG of `page` once two captures in a row are equal, or the last one if none are. */
export async function captureScreen(page) {
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  let previousImage = null;
  for (let attempt = 0; attempt < MAXIMUM_ATTEMPT_COUNT; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot();
    if (previousImage?.equals(image)) break;
    previousImage = image;
  }
  return previousImage;
}
