import {buildOrganization} from '../../test/builders';
import {startTestRuntime} from '../../test/startTestRuntime';
import {selectTabs} from './tabRoutes';

async function listVisitorTabLabels(organization) {
  const {store} = await startTestRuntime({user: null, organization});
  return selectTabs(store.getState()).map(({label}) => label);
}

test('a visitor has the Store tab when the organisation has a store', async () => {
  const organization = buildOrganization({storeUrl: 'https://store.example.com'});

  expect(await listVisitorTabLabels(organization)).toEqual(['Catalog', 'Store', 'Resources']);
});

test('a visitor has no Store tab when the organisation has no store', async () => {
  const organization = buildOrganization({storeUrl: null});

  expect(await listVisitorTabLabels(organization)).toEqual(['Catalog', 'Resources']);
});

test('a visitor has the Store tab before the organisation is loaded', async () => {
  expect(await listVisitorTabLabels({})).toEqual(['Catalog', 'Store', 'Resources']);
});
