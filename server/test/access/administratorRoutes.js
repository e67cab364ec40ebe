import {getSolarSettings} from '../../src/services/solarSettingsService.js';
import {createResource} from '../catalogFactories.js';
import {createProduct, createUser} from '../factories.js';
import {buildNewUser, createFileForm, createImageForm} from './requestBuilders.js';

const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');
const MP4_BYTES = Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1');
const SOLAR_PRICES = {importTariff: 34, exportTariff: 5, pricePerKw: 100000, taxPercent: 10};
const NEW_RESOURCE = {title: 'Guide', group: 'projects', kind: 'link', url: 'https://example.com'};

const createUserPath = async values => `/admin/users/${(await createUser(values)).id}`;
const createProductPath = async () => `/admin/products/${(await createProduct()).id}`;
const createResourcePath = async () => `/admin/resources/${(await createResource()).id}`;

export const ADMINISTRATOR_REQUESTS = {
  'GET /admin/users': ({client}) => client.get('/admin/users'),
  'POST /admin/users': ({client}) => client.post('/admin/users', buildNewUser()),
  'GET /admin/users/:id': async ({client}) => client.get(await createUserPath()),
  'PATCH /admin/users/:id': async ({client}) => client.patch(await createUserPath(), {name: 'Bo'}),
  'POST /admin/users/:id/deactivate': async ({client}) =>
    client.post(`${await createUserPath()}/deactivate`),
  'POST /admin/users/:id/reactivate': async ({client}) =>
    client.post(`${await createUserPath({active: false})}/reactivate`),
  'POST /admin/users/:id/password-code': async ({client}) =>
    client.post(`${await createUserPath()}/password-code`),
  'DELETE /admin/users/:id/sessions': async ({client}) =>
    client.delete(`${await createUserPath()}/sessions`),
  'PATCH /admin/organization': ({client}) => client.patch('/admin/organization', {name: 'Sunny'}),
  'GET /admin/organization/options': ({client}) => client.get('/admin/organization/options'),
  'POST /admin/products': ({client}) =>
    client.post('/admin/products', {name: 'Halo', category: 'Panels'}),
  'PATCH /admin/products/:id': async ({client}) =>
    client.patch(await createProductPath(), {name: 'Halo'}),
  'DELETE /admin/products/:id': async ({client}) => client.delete(await createProductPath()),
  'POST /admin/resources': ({client}) => client.post('/admin/resources', NEW_RESOURCE),
  'PATCH /admin/resources/:id': async ({client}) =>
    client.patch(await createResourcePath(), {title: 'Guide'}),
  'DELETE /admin/resources/:id': async ({client}) => client.delete(await createResourcePath()),
  'POST /admin/uploads/image': async ({client}) =>
    client.post('/admin/uploads/image', await createImageForm()),
  'POST /admin/uploads/pdf': ({client}) =>
    client.post('/admin/uploads/pdf', createFileForm(PDF_BYTES, 'guide.pdf')),
  'POST /admin/uploads/video': ({client}) =>
    client.post('/admin/uploads/video', createFileForm(MP4_BYTES, 'tour.mp4')),
  'PUT /solar-settings': async ({client}) =>
    client.put('/solar-settings', {...(await getSolarSettings()), ...SOLAR_PRICES}),
};
