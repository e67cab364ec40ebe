import {createPushService} from '../../mobile/src/realtime/createPushService.js';

/**
 * Returns a PushService for scripted payloads. `emitAlert({title, body, ...payload})` shows an
 * alert and resolves with its id, and `emitOpen(payload, action)` presses one that is not shown.
 * Registration reaches the server only with `shouldRegisterWithServer`.
 */
export function createFakePushService({localNotifications, shouldRegisterWithServer = false}) {
  const pushService = createPushService({localNotifications});
  let alertCount = 0;

  async function registerLocally() {
    return {registeredAt: new Date().toISOString()};
  }

  return {
    ...pushService,
    register: shouldRegisterWithServer ? pushService.register : registerLocally,
    async emitAlert({title = 'Scripted alert', body = '', ...payload}) {
      alertCount += 1;
      const id = `scripted-${alertCount}`;
      await pushService.showAlert({id, title, body, payload});
      return id;
    },
    emitOpen: (payload, action = 'open') =>
      localNotifications.emitPress({id: 'scripted', action, data: payload}),
  };
}
