import {createUser} from '../factories.js';

const createTeammate = ({teamId}, values) => createUser({teamId, ...values});

/** Each caller's `{owner, caller}`: the user who owns the records, and the user who asks. */
export const CALLERS = {
  visitor: async () => ({owner: await createUser()}),
  owningRep: () => createOwningCaller('rep'),
  owningPartner: () => createOwningCaller('partner'),
  otherRep: () => createOtherCaller(owner => createTeammate(owner, {role: 'rep'})),
  otherPartner: () => createOtherCaller(owner => createTeammate(owner, {role: 'partner'})),
  administrator: () => createOtherCaller(owner => createTeammate(owner, {isAdmin: true})),
  manager: () => createOtherCaller(owner => createTeammate(owner, {role: 'manager'})),
  otherManager: () => createOtherCaller(() => createUser({role: 'manager'})),
};

async function createOwningCaller(role) {
  const owner = await createUser({role});
  return {owner, caller: owner};
}

async function createOtherCaller(createCaller) {
  const owner = await createUser();
  return {owner, caller: await createCaller(owner)};
}

export const ALLOWED = 'allowed';

function buildOutcomes(allowedCallers, refusalStatus) {
  const callerNames = Object.keys(CALLERS);
  return {
    ...Object.fromEntries(callerNames.map(name => [name, refusalStatus])),
    visitor: 401,
    ...Object.fromEntries(allowedCallers.map(name => [name, ALLOWED])),
  };
}

const OWNERS = ['owningRep', 'owningPartner'];

/** For each access rule, the outcome of every caller: ALLOWED (any 2xx) or a status. */
export const OUTCOMES_BY_RULE = {
  anyone: buildOutcomes(Object.keys(CALLERS)),
  members: {...buildOutcomes(Object.keys(CALLERS)), visitor: 401},
  ownerOnly: buildOutcomes(OWNERS, 404),
  ownerAndManager: buildOutcomes([...OWNERS, 'manager'], 404),
  teamManager: {...buildOutcomes(['manager'], 403), otherManager: 404},
  anyManager: buildOutcomes(['manager', 'otherManager'], 403),
  administrator: buildOutcomes(['administrator'], 403),
};
