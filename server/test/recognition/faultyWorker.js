// A scan pool process for tests, which takes a command in place of the image.
import workerpool from 'workerpool';

function scanCard(command) {
  if (command === 'crash') process.kill(process.pid, 'SIGKILL');
  // Blocks the event loop, as inference does.
  if (command === 'block') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  if (command === 'getEnvironment') return {...process.env};
  return {processId: process.pid};
}

workerpool.worker({scanCard});
