const DIALER_URL_PATTERN = /^(tel|sms):/;

/**
 * Records each link in `openedUrls`: directions as `geo:0,0?q=<address>` and the system settings
 * as `app-settings:`. Control: `setDialerAvailable(false)` rejects `tel:` and `sms:`, as a tablet
 * does.
 */
export function createFakeLinks() {
  const openedUrls = [];
  let hasDialer = true;

  async function openUrl(url) {
    if (!hasDialer && DIALER_URL_PATTERN.test(url)) throw new Error(`No app handles url ${url}`);
    openedUrls.push(url);
  }

  return {
    openUrl,
    openDirections: address => openUrl(`geo:0,0?q=${encodeURIComponent(address)}`),
    openSettings: () => openUrl('app-settings:'),
    openedUrls,
    setDialerAvailable(isAvailable) {
      hasDialer = isAvailable;
    },
  };
}
