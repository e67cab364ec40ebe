import {createTaskQueue} from '../../utils/createTaskQueue';
import {openValueStorage} from './openValueStorage';

/** Opens the database that holds the catalog, preferences and visitors' requests. */
export async function openDeviceStorage(keyValueStorage) {
  const {initialValues, saveValue} = await openValueStorage(
    keyValueStorage.openDatabase('sunward-device'),
  );
  return {initialValues, saveValue, runExclusively: createTaskQueue()};
}
