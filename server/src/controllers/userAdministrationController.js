import {handoverSchema, userSchema, validateFields} from '@sunward/domain';
import * as passwordCodes from '../services/administration/passwordCodes.js';
import {getUserDetails, listUserSummaries} from '../services/administration/userDirectory.js';
import {revokeSessions} from '../services/sessionService.js';
import * as userService from '../services/userService.js';

export async function listUsers(_request, response) {
  response.json({items: await listUserSummaries(), nextCursor: null});
}

export async function getUser({params}, response) {
  response.json(await getUserDetails(params.id));
}

export async function createUser({body}, response) {
  // `userSchema` drops a `password`: only the new user chooses it.
  const user = await userService.createUser(validateFields(userSchema, body));
  response.status(201).json(await getUserDetails(user.id));
}

export async function editUser({context, params, body}, response) {
  await userService.editUser(params.id, body, {actor: context.user});
  response.json(await getUserDetails(params.id));
}

export async function deactivateUser({context, params, body = {}}, response) {
  const {successorId} = validateFields(handoverSchema, body);
  await userService.updateUser(params.id, {active: false}, {successorId, actor: context.user});
  response.json(await getUserDetails(params.id));
}

export async function reactivateUser({params}, response) {
  await userService.updateUser(params.id, {active: true});
  response.json(await getUserDetails(params.id));
}

export async function issuePasswordCode({params}, response) {
  const user = await userService.getUser(params.id);
  response.status(201).json(await passwordCodes.issuePasswordCode(user));
}

export async function signOutDevices({params}, response) {
  const user = await userService.getUser(params.id);
  await revokeSessions({userId: user.id});
  response.status(204).end();
}
