import {FieldValidationError} from '@sunward/domain';
import {queryRow, queryRows} from '../../database/queries.js';

/** Throws if `storedRequest` exists and came from another method, path or body. */
export function assertSameRequest(storedRequest, {requestHash}) {
  if (storedRequest && storedRequest.requestHash !== requestHash) {
    throw new FieldValidationError({'Idempotency-Key': 'This key belongs to a different request'});
  }
}

/** Returns the response stored under the caller's idempotency key, or undefined. */
export async function findStoredResponse({transaction}, {user, idempotency}) {
  if (!idempotency) return undefined;
  const storedRequest = await queryRow(
    `SELECT request_hash AS "requestHash", response FROM idempotency_keys
     WHERE user_id = $userId AND key = $key`,
    {bind: {userId: user.id, key: idempotency.key}, transaction},
  );
  assertSameRequest(storedRequest, idempotency);
  return storedRequest?.response;
}

export async function storeResponse({transaction}, {user, idempotency}, response) {
  if (!idempotency) return;
  await queryRows(
    `INSERT INTO idempotency_keys (user_id, key, request_hash, response)
     VALUES ($userId, $key, $requestHash, $response)`,
    {
      bind: {...idempotency, userId: user.id, response: JSON.stringify(response)},
      transaction,
      isPrepared: true,
    },
  );
}
