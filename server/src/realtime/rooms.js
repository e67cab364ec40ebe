export function getUserRoom(userId) {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}
