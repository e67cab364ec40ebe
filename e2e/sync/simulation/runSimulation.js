import {createRandom} from '../../../dev/demo/sales/createRandom.js';
import {listConflictingFields} from '../../../mobile/src/sync/conflicts.js';
import {
  discardEntry,
  resolveConflict,
  selectDependents,
} from '../../../mobile/src/sync/outboxRepairs.js';
import {createLeads, createTeam} from '../../../server/test/index.js';
import {createDevice} from '../createDevice.js';
import {createLedger} from './createLedger.js';
import {addWriteLimit, FAULT_STEPS, removeFaults} from './faultSteps.js';
import {reassignLead, removeLead, USER_STEPS} from './userSteps.js';

const STEP_COUNT = 80;
const MAX_SETTLE_ROUND_COUNT = 200;
// Consecutive seeds would otherwise start the generator with nearly equal values.
const SEED_MULTIPLIER = 7919;

/** Resolves a conflict at random, or discards a failed entry, as its user would. */
function settleEntry({device, ledger, random}, entry) {
  if (entry.status === 'conflict') {
    const keptNames = listConflictingFields(entry)
      .map(({name}) => name)
      .filter(() => random.isBelow(0.5));
    return device.dispatch(resolveConflict(entry, keptNames));
  }
  ledger.markShown(selectDependents(device.getState(), entry).entries);
  return device.dispatch(discardEntry(entry));
}

/** Ends the faults, and syncs until each outbox is empty and each device has pulled the rest. */
async function settleDevices(contexts) {
  contexts.forEach(removeFaults);
  await Promise.all(contexts.map(({device}) => device.restart()));
  for (let roundIndex = 0; roundIndex < MAX_SETTLE_ROUND_COUNT; roundIndex += 1) {
    const isDrained = contexts.every(({device}) => device.getEntries().length === 0);
    await Promise.all(contexts.map(({device}) => device.sync()));
    if (isDrained) return;
    for (const context of contexts) {
      context.ledger.observeDevice(context.device);
      const entry = context.device.getEntries().find(({status}) => status !== 'pending');
      if (entry) await settleEntry(context, entry);
    }
  }
  throw new Error(`The outboxes were not empty after roundCount=${MAX_SETTLE_ROUND_COUNT}`);
}

/**
 * Drives a manager's and two reps' devices through the edits and faults that `seed` chooses, then
 * lets them settle. The seed fixes the choices; the timing of requests is real.
 */
export async function runSimulation({seed, serverUrl, crashServer}) {
  const random = createRandom(seed * SEED_MULTIPLIER);
  const ledger = createLedger();
  const users = Object.values(await createTeam());
  const contexts = [];
  for (const user of users) {
    await createLeads({owner: user, count: 2});
    const extendAdapters = ({keyValueStorage}) => ({
      keyValueStorage: addWriteLimit(keyValueStorage),
    });
    contexts.push({
      user,
      users,
      random,
      ledger,
      device: await createDevice({user, serverUrl, extendAdapters}),
    });
  }
  const managerContext = contexts.find(({user}) => user.role === 'manager');
  const crashStepIndex = random.getInteger(0, STEP_COUNT - 1);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const context = random.pickItem(contexts);
    ledger.observeDevice(context.device);
    if (random.isBelow(0.35)) await random.pickItem(FAULT_STEPS)(context);
    await random.pickItem(USER_STEPS)(context);
    ledger.observeDevice(managerContext.device);
    if (random.isBelow(0.08)) await reassignLead(managerContext);
    if (random.isBelow(0.02)) await removeLead(managerContext);
    if (stepIndex === crashStepIndex) await crashServer();
    if (random.isBelow(0.5)) await context.device.sync();
  }

  await settleDevices(contexts);
  return {ledger, contexts, teamId: users[0].teamId};
}
