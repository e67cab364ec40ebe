import {
  createIdField,
  createNewPasswordField,
  FieldValidationError,
  isUuid,
  normalizeEmail,
  userPatchSchema,
  userSchema,
  validateFields,
} from '@sunward/domain';
import {UniqueConstraintError} from 'sequelize';
import {object} from 'yup';
import {queryRow} from '../database/queries.js';
import {ConflictError, NotFoundError} from '../errors.js';
import {User} from '../models/index.js';
import {PROFILE_ATTRIBUTES} from '../models/User.js';
import {disconnectUser} from '../realtime/publisher.js';
import {assertNothingToHandOver, handOverRecords} from './administration/handover.js';
import {assertAdministratorRemains} from './administration/lastAdministrator.js';
import {revokePasswordCode} from './administration/passwordCodes.js';
import {hashPassword} from './passwords.js';
import {revokeSessions} from './sessionService.js';
import {insertRecords, updateRecord} from './sync/recordWrites.js';
import {addDeletionRemovals, clearRemovals} from './sync/removals.js';
import {runTeamWrite, runTeamWrites} from './sync/teamWrite.js';

const newUserSchema = userSchema.shape({id: createIdField()});
const newPasswordSchema = object({password: createNewPasswordField()});

/** Returns the profile of the user that matches `where`, or null. */
export function findUser(where, {transaction} = {}) {
  return User.findOne({attributes: PROFILE_ATTRIBUTES, where, raw: true, transaction});
}

/** Returns the profile of the user `userId`, or throws a 404. */
export async function getUser(userId, {transaction} = {}) {
  const user = isUuid(userId) && (await findUser({id: userId}, {transaction}));
  if (!user) throw new NotFoundError();
  return user;
}

/** Returns the id of the team called `name`, in any letter case, creating it if it is missing. */
export async function findOrCreateTeamId(name) {
  const team = await queryRow(
    `INSERT INTO teams (name) VALUES ($name)
     ON CONFLICT (lower(name)) DO UPDATE SET name = teams.name RETURNING id`,
    {bind: {name}},
  );
  return team.id;
}

async function addTeamAsAffected({teamId, transaction, affectedUserIds}) {
  const members = await User.findAll({attributes: ['id'], where: {teamId}, raw: true, transaction});
  for (const member of members) affectedUserIds.add(member.id);
}

function rethrowDuplicateEmail(error) {
  if (!(error instanceof UniqueConstraintError)) throw error;
  throw new FieldValidationError({email: 'A user with this email already exists'});
}

/** Inserts a user with validated `values` into the team of `write`. Returns the profile. */
export async function insertUser(write, values) {
  const [user] = await insertRecords(write, 'users', [values]);
  if (!user) throw new FieldValidationError({id: 'This id is already in use'});
  await addTeamAsAffected(write);
  return findUser({id: user.id}, write);
}

/** Creates a user, and the team `teamName` if missing. Without `password` they cannot sign in. */
export async function createUser({password, ...input}) {
  const {teamName, email, ...values} = validateFields(newUserSchema, input);
  const passwordHash =
    password === undefined
      ? null
      : await hashPassword(validateFields(newPasswordSchema, {password}).password);
  return runTeamWrite(await findOrCreateTeamId(teamName), write =>
    insertUser(write, {...values, email: normalizeEmail(email), passwordHash}),
  ).catch(rethrowDuplicateEmail);
}

async function applyUserChange(write, destinationWrite, user, values) {
  const {teamId, changeVersion} = destinationWrite;
  const isTeamChange = teamId !== write.teamId;
  if (isTeamChange) {
    await assertNothingToHandOver(write, user);
    await addDeletionRemovals(write, 'users', {id: user.id});
  }
  await updateRecord(write, 'users', user.id, {...values, teamId, changeVersion});
  if (isTeamChange) {
    await clearRemovals(destinationWrite, 'users', {id: user.id});
    await addTeamAsAffected(destinationWrite);
  }
  await addTeamAsAffected(write);
}

/**
 * Sets validated `values` on the user `userId`, and returns the profile. In the same transaction,
 * `successorId` receives their leads and open deals; a change of `teamId` requires it if they have
 * any. An inactive user's sessions are kept, so that each device learns why it is refused, and end
 * on reactivation.
 */
export async function updateUser(userId, values, {successorId, actor} = {}) {
  const {teamId: sourceTeamId, active: wasActive} = await getUser(userId);
  if (values.active && !wasActive) await revokeSessions({userId});
  const {teamId = sourceTeamId} = values;

  return runTeamWrites([sourceTeamId, teamId], async writesByTeamId => {
    const write = writesByTeamId[sourceTeamId];
    const user = await getUser(userId, write);
    if (user.teamId !== sourceTeamId) throw new ConflictError(user);
    await assertAdministratorRemains(write, user, values);
    if (successorId) await handOverRecords(write, user, {successorId, actor});
    await applyUserChange(write, writesByTeamId[teamId], user, values);
    if (values.active === false) {
      await revokePasswordCode(userId, write);
      write.transaction.afterCommit(() => disconnectUser(userId));
    }
    return getUser(userId, write);
  }).catch(rethrowDuplicateEmail);
}

/** Validates an administrator's `input`, and changes the fields present in it. */
export async function editUser(userId, input, {actor}) {
  const {teamName, successorId, ...values} = validateFields(userPatchSchema, input);
  if (values.email) values.email = normalizeEmail(values.email);
  if (teamName) values.teamId = await findOrCreateTeamId(teamName);
  return updateUser(userId, values, {successorId, actor});
}
