const FAULTS = ['dropRequest', 'dropReply', 'holdRequest', 'holdReply', 'slow', 'serverError'];

function createSignal() {
  let resolve;
  const promise = new Promise(resolvePromise => {
    resolve = resolvePromise;
  });
  return {promise, resolve};
}

/**
 * Returns a rule that applies `fault` to the first `count` requests matching `method` and `path`
 * (an exact pathname or a RegExp). `status` applies to `serverError` and `delayMs` to `slow`.
 */
export function createFaultRule({
  fault,
  method,
  path,
  count = Infinity,
  status = 503,
  delayMs = 2500,
}) {
  if (!FAULTS.includes(fault)) {
    throw new RangeError(`fault must be one of ${FAULTS.join(', ')}, received ${fault}`);
  }
  const applied = createSignal();
  const released = createSignal();
  let remainingCount = count;

  function matchesPath(pathname) {
    return path instanceof RegExp ? path.test(pathname) : !path || path === pathname;
  }

  return {
    fault,
    status,
    delayMs,
    /** Returns true, and uses up one of `count`, if the rule applies to the request. */
    claimRequest(request) {
      const isMatch = (!method || method === request.method) && matchesPath(request.path);
      if (!isMatch || remainingCount === 0) return false;
      remainingCount -= 1;
      return true;
    },
    markApplied: applied.resolve,
    /** Resolves at the first fault: for a reply fault, after the server has answered. */
    waitUntilApplied: () => applied.promise,
    waitUntilReleased: () => released.promise,
    /** Ends the rule and lets the requests and replies that it holds continue. */
    release() {
      remainingCount = 0;
      released.resolve();
    },
  };
}
