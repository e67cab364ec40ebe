import Share from 'react-native-share';
import {share} from './share';

jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true}))}));

const FILE = {uri: 'file:///cache/leads.csv', type: 'text/csv', title: 'Leads'};

test('opens the share sheet with the file', async () => {
  expect(await share.shareFile(FILE)).toBe(true);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/leads.csv',
    type: 'text/csv',
    title: 'Leads',
    subject: 'Leads',
    failOnCancel: false,
  });
});

test('returns false when the user closes the sheet', async () => {
  Share.open.mockResolvedValueOnce({success: false, dismissedAction: true});

  expect(await share.shareFile(FILE)).toBe(false);
});

test('opens the share sheet with a text', async () => {
  await share.shareText('Hello');

  expect(Share.open).toHaveBeenLastCalledWith({message: 'Hello', failOnCancel: false});
});
