import {createTaskQueue} from '../../utils/createTaskQueue';

const SESSION_KEY = 'session';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';

/** Returns the app's view of the platform keystore. Calls take effect in call order. */
export function createCredentialStorage(secureStorage) {
  const runInOrder = createTaskQueue();
  const readJson = async key => JSON.parse((await secureStorage.getItem(key)) ?? 'null');

  return {
    /** Resolves with `{user, tokens}` or null. A read error rejects: it is not a sign-out. */
    readSession: () => runInOrder(() => readJson(SESSION_KEY)),
    saveSession: session =>
      runInOrder(() => secureStorage.setItem(SESSION_KEY, JSON.stringify(session))),
    removeSession: () => runInOrder(() => secureStorage.removeItem(SESSION_KEY)),

    /** The refresh tokens of ended sessions that the server has not yet been told about. */
    readUnrevokedTokens: () => runInOrder(async () => (await readJson(UNREVOKED_TOKENS_KEY)) ?? []),
    updateUnrevokedTokens: getNextTokens =>
      runInOrder(async () => {
        const tokens = getNextTokens((await readJson(UNREVOKED_TOKENS_KEY)) ?? []);
        await secureStorage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
      }),
  };
}
