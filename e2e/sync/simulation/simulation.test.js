import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {testServer, useTestServer} from '../../../server/test/index.js';
import {spawnServer} from '../../../server/test/spawnServer.js';
import {findViolations, installFieldHistory} from './findViolations.js';
import {runSimulation} from './runSimulation.js';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 3);
const SEEDS = Array.from({length: SEED_COUNT}, (_value, index) => index + 1);

useTestServer();
let serverProcess;

beforeAll(async () => {
  // The app logs each simulated storage failure.
  vi.spyOn(console, 'warn').mockReturnValue();
  await installFieldHistory();
  serverProcess = await spawnServer(testServer.environment);
});

afterAll(() => serverProcess.stop());

async function crashServer() {
  const {port} = new URL(serverProcess.url);
  await serverProcess.stop('SIGKILL');
  serverProcess = await spawnServer({...testServer.environment, PORT: port});
}

test.each(SEEDS)(
  'three devices under faults lose, duplicate and leak nothing with seed %i',
  {timeout: 180_000},
  async seed => {
    const outcome = await runSimulation({seed, serverUrl: serverProcess.url, crashServer});

    expect(outcome.ledger.savedEdits.length).toBeGreaterThan(10);
    expect(await findViolations(outcome)).toEqual([]);
  },
);
