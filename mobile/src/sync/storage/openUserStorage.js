import {createTaskQueue} from '../../utils/createTaskQueue';
import {logError} from '../../utils/logError';
import {outboxReducer} from '../outboxSlice';
import {EMPTY_SERVER_RECORDS} from '../serverRecordsReducer';
import {FORM_DRAFTS_NAME} from '../storedValues';
import {openValueStorage} from './openValueStorage';
import {
  isSnapshotValueKey,
  listSnapshotValues,
  readSnapshot,
  serializeManifest,
} from './userSnapshot';

/** Opens the database of `userId` and keeps it in step with the cache and outbox in `store`. */
export async function openUserStorage({keyValueStorage, userId, store}) {
  const database = keyValueStorage.openDatabase(`sunward-user-${userId}`);
  const runInOrder = createTaskQueue();
  const valueStorage = await openValueStorage(database);
  let savedSnapshot = await readSnapshot(database);
  let savedValues = listSnapshotValues(savedSnapshot);
  let isClosed = false;

  /** Writes the changed buckets, the changed entries and the cursor in one atomic call. */
  async function writeSnapshot({serverRecords, outbox}) {
    const snapshot = {serverRecords, outbox};
    const values = listSnapshotValues(snapshot);
    const texts = serializeManifest(snapshot);
    values.forEach((value, key) => {
      if (savedValues.get(key) !== value) texts[key] = JSON.stringify(value);
    });
    await database.setMany(texts);
    const unusedKeys = [...savedValues.keys()].filter(key => !values.has(key));
    savedSnapshot = snapshot;
    savedValues = values;
    if (unusedKeys.length > 0) {
      await database.removeMany(unusedKeys).catch(error => logError('remove unused keys', error));
    }
  }

  function runExclusively(task) {
    return runInOrder(() => {
      if (isClosed) throw new Error(`The storage of userId=${userId} is closed`);
      return task();
    });
  }

  return {
    initialState: {...savedSnapshot, values: valueStorage.initialValues},

    save: () => runExclusively(() => writeSnapshot(store.getState())),

    /** Dispatches the outbox `action` only after its result is on disk. */
    commit: action =>
      runExclusively(async () => {
        const {serverRecords, outbox} = store.getState();
        await writeSnapshot({serverRecords, outbox: outboxReducer(outbox, action)});
        store.dispatch(action);
      }),

    runExclusively,
    saveValue: valueStorage.saveValue,

    /** Finishes the queued writes and refuses later ones. */
    close: () =>
      runInOrder(() => {
        isClosed = true;
      }),

    /** Removes everything except what the user entered: the outbox and the form drafts. */
    clearCache: () =>
      runInOrder(async () => {
        await writeSnapshot({serverRecords: EMPTY_SERVER_RECORDS, outbox: savedSnapshot.outbox});
        const keys = await database.getAllKeys();
        await database.removeMany(
          keys.filter(key => isSnapshotValueKey(key) && !savedValues.has(key)),
        );
        await valueStorage.clearValues(FORM_DRAFTS_NAME);
      }),
  };
}
