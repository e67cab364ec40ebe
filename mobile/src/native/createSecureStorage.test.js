import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {createFakeKeyValueStorage} from '../../../dev/fakes/createFakeKeyValueStorage';
import {createSecureStorage} from './createSecureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getAllGenericPasswordServices: jest.fn(async () => ['oldTokens']),
  getGenericPassword: jest.fn(async () => false),
  resetGenericPassword: jest.fn(async () => true),
  setGenericPassword: jest.fn(async () => ({service: 'tokens'})),
}));

beforeEach(() => jest.clearAllMocks());

const createStorage = (keyValueStorage = createFakeKeyValueStorage()) =>
  createSecureStorage({keyValueStorage});

test('stores an item on this device only, readable while the screen is locked', async () => {
  await createStorage().setItem('tokens', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('tokens', 'secret', {
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain stores nothing', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(createStorage().setItem('tokens', 'secret')).rejects.toThrow('key "tokens"');
});

test('returns a stored item', async () => {
  getGenericPassword.mockResolvedValueOnce({username: 'tokens', password: 'secret'});

  expect(await createStorage().getItem('tokens')).toBe('secret');
});

test('returns null for a missing item', async () => {
  expect(await createStorage().getItem('tokens')).toBeNull();
});

test('rejects on a read error instead of returning null', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(createStorage().getItem('tokens')).rejects.toThrow('Keychain is locked');
});

test('removes an item by its key', async () => {
  await createStorage().removeItem('tokens');

  expect(resetGenericPassword).toHaveBeenLastCalledWith({service: 'tokens'});
});

test('removes the items of a previous install on the first launch only', async () => {
  const keyValueStorage = createFakeKeyValueStorage();

  await createStorage(keyValueStorage).getItem('tokens');
  await createStorage(keyValueStorage).getItem('tokens');

  expect(resetGenericPassword.mock.calls).toEqual([[{service: 'oldTokens'}]]);
});

test('keeps the items and retries when the install marker is unreadable', async () => {
  const getMany = jest
    .fn(async () => ({isInstalled: 'true'}))
    .mockRejectedValueOnce(new Error('Device is locked'));
  const storage = createStorage({openDatabase: () => ({getMany})});

  await expect(storage.getItem('tokens')).rejects.toThrow('Device is locked');
  await expect(storage.getItem('tokens')).resolves.toBeNull();
  expect(resetGenericPassword).not.toHaveBeenCalled();
});
