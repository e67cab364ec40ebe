import {startTestRuntime} from '../../test/startTestRuntime';
import {createLead} from '../features/leads/leadChanges';
import {selectOutboxEntries} from './outboxSlice';
import {syncNow} from './syncThunks';

test("a 200 with a proxy's page leaves the entry in the outbox", async () => {
  const {store} = await startTestRuntime({routes: {'POST /leads': '<html>Back soon</html>'}});

  await store.dispatch(createLead({firstName: 'Sam', phone: '+61491570157'}));
  await store.dispatch(syncNow());

  expect(selectOutboxEntries(store.getState())).toMatchObject([{status: 'pending'}]);
});
