// The host is followed by no "@": "https://our.example@other.example" leads to other.example.
const WEB_URL_PATTERN = /^https?:\/\/([^\s/?#\\@]+)([/?#]|$)/i;

/** Returns the host of an http(s) `url`, without "www.". Any other URL, or a login, gives null. */
export function getWebHost(url) {
  const host = url.match(WEB_URL_PATTERN)?.[1];
  return host ? host.toLowerCase().replace(/^www\./, '') : null;
}
