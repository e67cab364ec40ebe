import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {documentPicker} from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {pdf: 'com.adobe.pdf'},
  pick: jest.fn(async () => [
    {uri: 'content://7', name: 'Guide.pdf', type: 'application/pdf', size: 12},
  ]),
  keepLocalCopy: jest.fn(async () => [{status: 'success', localUri: 'file:///cache/Guide.pdf'}]),
}));

test('returns a local copy of the picked file', async () => {
  expect(await documentPicker.pickFile('pdf')).toEqual({
    uri: 'file:///cache/Guide.pdf',
    name: 'Guide.pdf',
    type: 'application/pdf',
    size: 12,
  });
});

test('offers only files of the requested kind', async () => {
  await documentPicker.pickFile('pdf');

  expect(pick).toHaveBeenLastCalledWith({type: ['com.adobe.pdf']});
});

test('returns null when the user cancels', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickFile('pdf')).toBeNull();
});

test('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValueOnce([{status: 'error', copyError: 'No space left'}]);

  await expect(documentPicker.pickFile('pdf')).rejects.toThrow('No space left');
});

test('rejects an unknown kind', async () => {
  await expect(documentPicker.pickFile('audio')).rejects.toThrow('received "audio"');
});
