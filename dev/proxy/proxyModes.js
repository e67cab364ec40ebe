/** The fault that each mode applies to every request. */
export const FAULT_BY_MODE = {
  online: null,
  offline: 'dropRequest',
  slow: 'slow',
  serverError: 'serverError',
};

/** `PUT <prefix><mode>` sets the mode. The preview's panel uses it. */
export const MODE_PATH_PREFIX = '/__proxy/mode/';
