import {createClient} from '../client.js';
import {createNotification} from '../factories.js';
import {createMedia} from '../mediaFactories.js';

const NEW_DEAL = {title: 'Battery', value: 1};
const PROPOSAL = {updatedAt: null, lines: [{description: 'Battery', quantity: 1, unitPrice: 100}]};

export const OWNER_AND_MANAGER_REQUESTS = {
  'GET /leads/:id': ({client, lead}) => client.get(`/leads/${lead.id}`),
  'PATCH /leads/:id': ({client, lead}) => client.patch(`/leads/${lead.id}`, lead),
  'DELETE /leads/:id': ({client, lead}) => client.delete(`/leads/${lead.id}`),
  'POST /leads/:id/restore': ({client, lead}) => client.post(`/leads/${lead.id}/restore`),
  'POST /leads/:id/convert': ({client, lead}) => client.post(`/leads/${lead.id}/convert`, NEW_DEAL),
  'PUT /leads/:id/card-image': async ({client, caller, lead}) =>
    client.put(`/leads/${lead.id}/card-image`, {path: await createMedia({uploader: caller})}),
  'POST /deals': ({client, lead}) => client.post('/deals', {...NEW_DEAL, leadId: lead.id}),
  'GET /deals/:id': ({client, deal}) => client.get(`/deals/${deal.id}`),
  'PATCH /deals/:id': ({client, deal}) => client.patch(`/deals/${deal.id}`, deal),
  'POST /activities': ({client, deal}) =>
    client.post('/activities', {parentType: 'deal', parentId: deal.id, type: 'call'}),
  'GET /media/:name (of a lead)': async ({client, lead}) =>
    client.get(await createMedia({attachment: {access: 'lead', leadId: lead.id}})),
  'GET /media/:name (of a deal)': async ({client, deal}) =>
    client.get(await createMedia({attachment: {access: 'deal', dealId: deal.id}})),
  'PATCH /deals/:id/site-survey': ({client, deal}) =>
    client.patch(`/deals/${deal.id}/site-survey`, {shading: 'none', updatedAt: null}),
  'POST /deals/:id/site-photos': ({client, caller, deal}) => postSitePhoto(client, caller, deal),
  'DELETE /site-photos/:id': async ({client, owner, deal}) => {
    const {body} = await postSitePhoto(createClient(owner), owner, deal);
    return client.delete(`/site-photos/${body.record.id}`);
  },
  'PATCH /deals/:id/proposal': ({client, deal}) =>
    client.patch(`/deals/${deal.id}/proposal`, PROPOSAL),
  'GET /deals/:id/proposal/pdf': async ({client, owner, deal}) => {
    await createClient(owner).patch(`/deals/${deal.id}/proposal`, PROPOSAL);
    return client.get(`/deals/${deal.id}/proposal/pdf`);
  },
};

export const OWNER_ONLY_REQUESTS = {
  'PATCH /notifications/:id': async ({client, owner}) => {
    const notification = await createNotification({user: owner});
    return client.patch(`/notifications/${notification.id}`, {read: true});
  },
};

async function postSitePhoto(client, uploader, deal) {
  const path = await createMedia({uploader});
  return client.post(`/deals/${deal.id}/site-photos`, {label: 'roof', path});
}
