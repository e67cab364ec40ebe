import {Resource} from '../src/models/index.js';
import {attachMedia, saveMedia} from '../src/services/media/index.js';
import {testServer} from './testServer.js';

/** Creates a public link unless `values` say otherwise. */
export async function createResource(values = {}) {
  const resource = await Resource.create({
    title: 'Rebate guide',
    group: 'projects',
    kind: 'link',
    url: 'https://example.com/rebates',
    public: true,
    ...values,
  });
  return resource.get({plain: true});
}

/** Creates a PDF resource whose file holds `buffer`. */
export async function createPdfResource({buffer, public: isPublic = true, ...values}) {
  const {mediaDirectory} = testServer.configuration;
  const url = await saveMedia({mediaDirectory, buffer, contentType: 'application/pdf'});
  await attachMedia([url], {access: isPublic ? 'public' : 'members'});
  return createResource({...values, kind: 'pdf', url, public: isPublic});
}
