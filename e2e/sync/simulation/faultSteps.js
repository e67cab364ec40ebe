const SHORT_TIMEOUT_MS = 250;
const WRITE_METHODS = ['POST', 'PATCH', 'DELETE'];

/** Returns `keyValueStorage` with `failAfterWrites(count)`; a count of Infinity heals it. */
export function addWriteLimit(keyValueStorage) {
  let remainingWriteCount = Infinity;

  function limitWrite(write) {
    return async argument => {
      if (remainingWriteCount <= 0) throw new Error('keyValueStorage write failed (simulated)');
      remainingWriteCount -= 1;
      return write(argument);
    };
  }

  return {
    openDatabase(name) {
      const database = keyValueStorage.openDatabase(name);
      return {
        ...database,
        setMany: limitWrite(database.setMany),
        removeMany: limitWrite(database.removeMany),
      };
    },
    failAfterWrites(count) {
      remainingWriteCount = count;
    },
  };
}

function loseRequest({device, random}) {
  device.proxy.addRule({fault: 'dropRequest', count: random.getInteger(1, 3)});
}

function loseReply({device, random}) {
  const route = random.isBelow(0.7)
    ? {method: random.pickItem(WRITE_METHODS)}
    : {path: random.pickItem(['/sync', '/auth/refresh'])};
  device.proxy.addRule({fault: 'dropReply', count: random.getInteger(1, 3), ...route});
}

function failRequests({device, random}) {
  device.proxy.addRule({
    fault: 'serverError',
    status: random.pickItem([500, 502, 503]),
    count: random.getInteger(1, 4),
  });
}

/** Holds a request or its reply past the timeout. A held request reaches the server much later. */
function timeOutRequest({device, random}) {
  device.dispatch((_dispatch, _getState, {session}) => {
    session.client.http.defaults.timeout = SHORT_TIMEOUT_MS;
  });
  device.proxy.addRule({
    fault: random.pickItem(['holdRequest', 'holdReply']),
    method: random.pickItem(WRITE_METHODS),
    count: 1,
  });
}

function switchNetwork({device, random}) {
  device.setOffline(random.isBelow(0.4));
}

function failStorage({device, random}) {
  device.adapters.keyValueStorage.failAfterWrites(random.getInteger(0, 3));
}

/** After `failStorage`, this is a restart between two storage writes. */
async function restartApp({device, random}) {
  await (random.isBelow(0.5) ? device.restart() : device.restartWithExpiredToken());
  device.adapters.keyValueStorage.failAfterWrites(Infinity);
}

export function removeFaults({device}) {
  device.proxy.releaseRules();
  device.adapters.keyValueStorage.failAfterWrites(Infinity);
  device.setOffline(false);
}

export const FAULT_STEPS = [
  loseRequest,
  loseReply,
  loseReply,
  loseReply,
  failRequests,
  timeOutRequest,
  switchNetwork,
  failStorage,
  restartApp,
  restartApp,
  removeFaults,
];
