import {startTestRuntime} from '../../../test/startTestRuntime';
import {refreshOrganization, selectOrganization} from './organization';

test("a captive portal's page does not replace the stored settings", async () => {
  const {store, api} = await startTestRuntime({user: null});
  api.routes['GET /organization'] = '<html>Sign in to this network</html>';

  await expect(store.dispatch(refreshOrganization())).rejects.toThrow('No connection');

  expect(selectOrganization(store.getState()).currency).toBe('AUD');
});
