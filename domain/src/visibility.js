export function isManager(user) {
  return user.role === 'manager';
}

/**
 * Returns the attribute values that a record must have for `user` to read or write it:
 * a manager's team, or a rep's or partner's own records. `isAdmin` does not widen the scope.
 */
export function getVisibilityScope(user) {
  return isManager(user) ? {teamId: user.teamId} : {teamId: user.teamId, ownerId: user.id};
}

/** Only a manager deletes a lead whose `deals` include a won deal or another user's deal. */
export function canDeleteLead(user, deals) {
  return isManager(user) || deals.every(deal => deal.stage !== 'won' && deal.ownerId === user.id);
}
