import {startTestRuntime} from '../../test/startTestRuntime';
import {createLead} from '../features/leads/leadChanges';
import {selectOutboxEntries} from './outboxSlice';
import {syncNow} from './syncThunks';

test.each([
  ['page', '<html>Back soon</html>'],
  ['JSON', {status: 'maintenance'}],
])("a 200 with a proxy's %s leaves the entry in the outbox", async (_description, body) => {
  const {store} = await startTestRuntime({routes: {'POST /leads': body}});

  await store.dispatch(createLead({firstName: 'Sam', phone: '+61491570157'}));
  await store.dispatch(syncNow());

  expect(selectOutboxEntries(store.getState())).toMatchObject([{status: 'pending'}]);
});
