import {act} from '@testing-library/react-native';
import {buildLead} from '../../../test/builders';
import {renderWithProviders} from '../../../test/renderWithProviders';
import * as formatText from '../../utils/formatText';
import {updateLead} from '../leads/leadChanges';
import {LeadsScreen} from './screens/LeadsScreen';

beforeEach(() => jest.useFakeTimers({advanceTimers: true, now: new Date('2027-01-12T00:00:00Z')}));
afterEach(() => jest.useRealTimers());

test('one save renders one row again', async () => {
  const leads = [1, 2, 3].map(systemSizeKw => buildLead({systemSizeKw}));
  const {store} = await renderWithProviders(LeadsScreen, {records: {leads}, isOffline: true});
  // Each row formats its own system size when it renders.
  const formatSystemSize = jest.spyOn(formatText, 'formatSystemSize');

  await act(() => store.dispatch(updateLead(leads[1], {notes: 'Tile roof'})));

  expect(formatSystemSize.mock.calls).toEqual([[2]]);
});
