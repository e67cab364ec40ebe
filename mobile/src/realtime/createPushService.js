/** Returns the payload that a press on the alert of a server `notification` opens. */
export function buildAlertPayload({id, userId, recordType, recordId, phone}) {
  return {recordType, recordId, ...(phone && {phone}), notificationId: id, userId};
}

/**
 * Returns the PushService. No vendor is involved: the socket prompts a pull, and `showAlert` turns
 * what the pull brought into a local notification. docs/alerts.md describes the payload.
 */
export function createPushService({localNotifications}) {
  const receiveListeners = new Set();

  return {
    /** Registers this installation for the session of `http`. Resolves with `{registeredAt}`. */
    async register({http, pushToken, platform}) {
      const {data} = await http.post('/devices', {pushToken, platform});
      return {registeredAt: data.registeredAt};
    },

    async showAlert({id, title, body, payload}) {
      const hasCallAction = Boolean(payload.phone);
      await localNotifications.display({id, title, body, data: payload, hasCallAction});
      receiveListeners.forEach(listener => listener(payload));
    },

    /** Calls `listener(payload)` for each alert that arrives. Returns the unsubscribe function. */
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => {
        receiveListeners.delete(listener);
      };
    },

    /**
     * Calls `listener(payload, action)` for each press on an alert or a reminder, including the one
     * that started the app. `action` is 'open' or 'call'. Returns the unsubscribe function.
     */
    onOpen: listener => localNotifications.onPress(({data, action}) => listener(data, action)),
  };
}
