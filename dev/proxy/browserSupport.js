// A phone has no same-origin policy and its images can send headers. These make a browser behave
// the same, so that neither the app nor the server needs code for the preview.

export const CROSS_ORIGIN_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': '*',
  'cross-origin-resource-policy': 'cross-origin',
};

export function sendPreflightResponse(request, response) {
  response.writeHead(204, {
    ...CROSS_ORIGIN_HEADERS,
    'access-control-allow-methods': '*',
    'access-control-allow-headers': request.headers['access-control-request-headers'] ?? '*',
    'access-control-max-age': '600',
  });
  response.end();
}

/** Returns a function that gives `<img>` and `<video>` requests the device's latest token. */
export function createMediaAuthorizer() {
  let latestAuthorization;

  return function authorizeMedia({url, headers}) {
    latestAuthorization = headers.authorization ?? latestAuthorization;
    if (url === '/auth/logout') latestAuthorization = undefined;

    const isMediaElement = ['image', 'video'].includes(headers['sec-fetch-dest']);
    return isMediaElement && latestAuthorization
      ? {...headers, authorization: latestAuthorization}
      : headers;
  };
}
