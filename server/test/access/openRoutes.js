import {randomUUID} from 'node:crypto';
import {issuePasswordCode} from '../../src/services/administration/passwordCodes.js';
import {createClient} from '../client.js';
import {createProduct, TEST_PASSWORD} from '../factories.js';
import {createMedia} from '../mediaFactories.js';
import {createImageForm, REPORT_PATH} from './requestBuilders.js';

const NEW_PASSWORD = 'another-password-2';

async function getRefreshToken(user) {
  const {refreshToken} = await createClient(user).getSession();
  return refreshToken;
}

export const PUBLIC_REQUESTS = {
  'GET /health': ({client}) => client.get('/health'),
  'GET /organization': ({client}) => client.get('/organization'),
  'GET /solar-settings': ({client}) => client.get('/solar-settings'),
  'GET /products': ({client}) => client.get('/products'),
  'GET /products/:id': async ({client}) => client.get(`/products/${(await createProduct()).id}`),
  'GET /resources': ({client}) => client.get('/resources?public=true'),
  'GET /media/:name (public)': async ({client}) =>
    client.get(await createMedia({attachment: {access: 'public'}})),
  'POST /enquiries': ({client}) =>
    client.post('/enquiries', {kind: 'enquiry', name: 'Ann', email: 'ann@example.com'}),
  'POST /auth/login': ({client, owner}) =>
    client.post('/auth/login', {email: owner.email, password: TEST_PASSWORD}),
  'POST /auth/refresh': async ({client, owner}) =>
    client.post('/auth/refresh', {refreshToken: await getRefreshToken(owner)}),
  'POST /auth/logout': async ({client, owner}) =>
    client.post('/auth/logout', {refreshToken: await getRefreshToken(owner)}),
  'POST /auth/set-password': async ({client, owner}) => {
    const {code} = await issuePasswordCode(owner);
    return client.post('/auth/set-password', {email: owner.email, code, password: NEW_PASSWORD});
  },
};

export const MEMBER_REQUESTS = {
  'GET /sync': ({client}) => client.get('/sync'),
  'GET /leads': ({client}) => client.get('/leads'),
  'POST /leads': ({client}) => client.post('/leads', {firstName: 'Bo', phone: '+61491570157'}),
  'GET /deals': ({client}) => client.get('/deals'),
  'GET /stage-changes': ({client}) => client.get('/stage-changes'),
  'GET /activities': ({client}) => client.get('/activities'),
  'GET /reports (me)': ({client}) => client.get(`${REPORT_PATH}&scope=me`),
  'GET /notifications': ({client}) => client.get('/notifications'),
  'POST /notifications/read': ({client}) =>
    client.post('/notifications/read', {ids: [randomUUID()]}),
  'POST /devices': ({client}) =>
    client.post('/devices', {pushToken: randomUUID(), platform: 'ios'}),
  'PATCH /profile': ({client}) => client.patch('/profile', {notifyNewLeads: false}),
  'POST /profile/password': ({client}) =>
    client.post('/profile/password', {currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD}),
  'POST /media': async ({client}) => client.post('/media', await createImageForm()),
  'GET /media/:name (for members)': async ({client}) =>
    client.get(await createMedia({attachment: {access: 'members'}})),
  'POST /scan': async ({client}) => client.post('/scan', await createImageForm()),
};
