/** Opens a deal from the dashboard's search. */
export async function openDeal(app, {title, query = title}) {
  await app.press('Search');
  await app.fill('Leads, deals and products', query);
  await app.getByText(title).first().click();
  await app.waitForText('Deal value');
}

/** Opens a deal, and then its row `rowName`. */
export async function openDealRow(app, deal, rowName) {
  await openDeal(app, deal);
  await app
    .getByRole('button', {name: new RegExp(`^${rowName}`)})
    .last()
    .click();
}

/** Photographs the part of the site named `label` from the survey screen. */
export async function takeSitePhoto(app, label) {
  await app.withAdapters(({camera}) => camera.setPermissionStatus('granted'));
  await app.press(`Add ${label} photo`);
  await app.press('Take photo');
  await app.press('Use photo');
  await app
    .getByRole('button', {name: `Delete ${label} photo`})
    .last()
    .waitFor();
}

export async function addProposalItem(app, {description, quantity, unitPrice}) {
  await app.press('Add another item');
  await app.fill('Description', description);
  await app.fill('Quantity', quantity);
  await app.fill('Unit price', unitPrice);
  await app.press('Add item');
  await app.getByRole('dialog').waitFor({state: 'hidden'});
}
