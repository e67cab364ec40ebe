/** Opens the quote form of the product whose card matches `productName`, from the Catalog. */
export async function openQuoteForm(app, productName) {
  await app.press(new RegExp(productName));
  await app.press('Request quote');
}

export async function fillQuoteForm(app) {
  await app.fill('Quantity', '2');
  await app.fill('Site postcode', '2750');
  await app.fill('Name', 'Ann Park');
  await app.fill('Phone', '0491 570 156');
}

/** Waits until the device has stored a visitor's draft that contains `text`. */
export function waitForVisitorDraft(app, text) {
  return app.page.waitForFunction(expectedText => {
    const {formDrafts = {}} = window.sunward.getStore().getState().storedValues.device;
    return JSON.stringify(formDrafts).includes(expectedText);
  }, text);
}

/** Makes the server refuse the next enquiry, as one with stricter rules than the app would. */
export function refuseNextEnquiry(app) {
  return app.page.route(
    '**/enquiries',
    route => route.continue({postData: {...route.request().postDataJSON(), phone: '12'}}),
    {times: 1},
  );
}
