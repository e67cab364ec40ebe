import {drawSitePhoto} from '../../dev/demo/solar/drawSitePhoto.js';
import {Deal} from '../../server/src/models/index.js';
import {reassignRecords} from '../../server/src/services/bulkReassignmentService.js';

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

/** Opens the camera from the survey screen, pointed at the part of the site named `label`. */
export async function openSiteCamera(app, label) {
  const imageUri = `data:image/jpeg;base64,${(await drawSitePhoto(label)).toString('base64')}`;
  await app.withAdapters(({camera}, uri) => {
    camera.setPermissionStatus('granted');
    camera.selectImage(uri);
  }, imageUri);
  await app.press(`Add ${label} photo`);
}

/** Photographs the part of the site named `label` from the survey screen. */
export async function takeSitePhoto(app, label) {
  await openSiteCamera(app, label);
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

/** Gives the deal titled `title` to `owner` on the server, as a manager would on another device. */
export async function reassignDeal({title}, {manager, owner}) {
  const {id} = await Deal.findOne({where: {title}});
  await reassignRecords({user: manager}, {ownerId: owner.id, leadIds: [], dealIds: [id]});
}
