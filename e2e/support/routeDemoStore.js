import {renderStoreResponse} from '../../dev/demo/store/renderStoreResponse.js';
import {DEMO_STORE_URL} from '../../dev/demo/store/storeAddress.js';

const DEMO_STORE_PATTERN = `${DEMO_STORE_URL}/**`;

/** Answers the device's requests to the demo store inside the browser, so that no port is needed. */
export function routeDemoStore(app) {
  return app.page.route(DEMO_STORE_PATTERN, route =>
    route.fulfill(renderStoreResponse(new URL(route.request().url()).pathname)),
  );
}

export function failDemoStore(app) {
  return app.page.route(DEMO_STORE_PATTERN, route => route.abort());
}

/** Leaves the device's requests to the demo store unanswered. */
export function holdDemoStore(app) {
  return app.page.route(DEMO_STORE_PATTERN, () => {});
}

export function getWebPage(app) {
  return app.getByTestId('web-view').frameLocator('iframe');
}
