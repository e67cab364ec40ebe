const DIALER_URL_PATTERN = /^(tel|sms):/;

/**
 * Records each link in `openedUrls`: directions as `geo:0,0?q=<address>` and the system settings
 * as `app-settings:`. Controls: `setDialerAvailable(false)` rejects `tel:` and `sms:`, as a tablet
 * does, and `cancelNextUrl()` stands for Cancel in the call prompt of iOS.
 */
export function createFakeLinks() {
  const openedUrls = [];
  let hasDialer = true;
  let shouldCancelNextUrl = false;

  async function openUrl(url) {
    if (!hasDialer && DIALER_URL_PATTERN.test(url)) throw new Error(`No app handles url ${url}`);
    if (shouldCancelNextUrl) {
      shouldCancelNextUrl = false;
      return false;
    }
    openedUrls.push(url);
    return true;
  }

  return {
    openUrl,
    openDirections: address => openUrl(`geo:0,0?q=${encodeURIComponent(address)}`),
    openSettings: () => openUrl('app-settings:'),
    openedUrls,
    cancelNextUrl() {
      shouldCancelNextUrl = true;
    },
    setDialerAvailable(isAvailable) {
      hasDialer = isAvailable;
    },
  };
}
