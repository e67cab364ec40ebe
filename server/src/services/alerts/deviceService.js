import {createEnumField, createTextField, requireValue, validateFields} from '@sunward/domain';
import {object} from 'yup';
import {queryRow} from '../../database/queries.js';
import {formatTimestamp} from '../../database/sqlFragments.js';

const deviceSchema = object({
  pushToken: requireValue(createTextField(200), 'Send a push token'),
  platform: requireValue(createEnumField(['android', 'ios']), 'Choose android or ios'),
});

/**
 * Registers the device of the caller's session, until that session ends. A repeat keeps the first
 * `registeredAt`, from which time on the device shows notifications as alerts.
 */
export function registerDevice({sessionId}, input) {
  const {pushToken, platform} = validateFields(deviceSchema, input);
  return queryRow(
    `INSERT INTO devices (session_id, push_token, platform, registered_at)
     VALUES ($sessionId, $pushToken, $platform, $now)
     ON CONFLICT (session_id) DO UPDATE SET push_token = $pushToken, platform = $platform
     RETURNING push_token AS "pushToken", platform,
       ${formatTimestamp('registered_at')} AS "registeredAt"`,
    {bind: {sessionId, pushToken, platform, now: new Date().toISOString()}},
  );
}
