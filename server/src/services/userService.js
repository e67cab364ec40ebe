import {
  createBooleanField,
  createEmailField,
  createEnumField,
  createIdField,
  createNewPasswordField,
  createTextField,
  FieldValidationError,
  normalizeEmail,
  requireValue,
  ROLES,
  validateFields,
} from '@sunward/domain';
import {UniqueConstraintError} from 'sequelize';
import {object} from 'yup';
import {queryRow} from '../database/queries.js';
import {NotFoundError} from '../errors.js';
import {User} from '../models/index.js';
import {PROFILE_ATTRIBUTES} from '../models/User.js';
import {disconnectUser} from '../realtime/publisher.js';
import {hashPassword} from './passwords.js';
import {revokeSessions} from './sessionService.js';
import {insertRecords, updateRecord} from './sync/recordWrites.js';
import {addDeletionRemovals, clearRemovals} from './sync/removals.js';
import {runTeamWrite, runTeamWrites} from './sync/teamWrite.js';

const newUserSchema = object({
  id: createIdField(),
  email: requireValue(createEmailField(), 'Add an email'),
  name: requireValue(createTextField(100), 'Add a name'),
  role: requireValue(createEnumField(ROLES), 'Choose a role'),
  teamName: requireValue(createTextField(100), 'Add a team'),
  isAdmin: createBooleanField(),
});
const newPasswordSchema = object({password: createNewPasswordField()});

/** Returns the profile of the user that matches `where`, or null. */
export function findUser(where, {transaction} = {}) {
  return User.findOne({attributes: PROFILE_ATTRIBUTES, where, raw: true, transaction});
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
  try {
    return await runTeamWrite(await findOrCreateTeamId(teamName), write =>
      insertUser(write, {...values, email: normalizeEmail(email), passwordHash}),
    );
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw new FieldValidationError({email: 'A user with this email already exists'});
  }
}

/**
 * Sets validated `values` on a member of the team of `write`, and returns the profile. A change of
 * team also needs the new team's `destinationWrite`; the user's records stay in the old team.
 */
export async function applyUserChange(write, userId, values, {destinationWrite = write} = {}) {
  const {teamId, changeVersion} = destinationWrite;
  const isTeamChange = teamId !== write.teamId;
  if (isTeamChange) await addDeletionRemovals(write, 'users', {id: userId});
  const user = await updateRecord(write, 'users', userId, {...values, teamId, changeVersion});
  if (!user) throw new NotFoundError();
  if (isTeamChange) {
    await clearRemovals(destinationWrite, 'users', {id: userId});
    await addTeamAsAffected(destinationWrite);
  }
  await addTeamAsAffected(write);
  if (values.active === false) write.transaction.afterCommit(() => disconnectUser(userId));
  return findUser({id: userId}, write);
}

/**
 * Sets validated `values` on the user `userId`, and returns the profile. An inactive user's
 * sessions are kept, so that each device learns why it is refused, and end on reactivation.
 */
export async function updateUser(userId, values) {
  const user = await findUser({id: userId});
  if (!user) throw new NotFoundError();
  if (values.active && !user.active) await revokeSessions({userId});
  const {teamId = user.teamId} = values;
  return runTeamWrites([user.teamId, teamId], writesByTeamId =>
    applyUserChange(writesByTeamId[user.teamId], userId, values, {
      destinationWrite: writesByTeamId[teamId],
    }),
  );
}
