import {logError} from '../../utils/logError';
import {refreshOrganization} from '../organization/organization';
import {closeSession, openSession, saveSession} from './sessionLifecycle';

/** Starts the session that a login response describes. */
export function startSession({user, accessToken, refreshToken}) {
  return async dispatch => {
    // Amounts and phone numbers cannot be read or shown without the currency and region.
    await dispatch(refreshOrganization());
    await dispatch(openSession({user, tokens: {accessToken, refreshToken}}));
    await dispatch(saveSession());
  };
}

/** Rejects with an ApiError when the server refuses the credentials or cannot be reached. */
export function signIn({email, password}) {
  return async (dispatch, _getState, {publicHttp}) => {
    const {data} = await publicHttp.post('/auth/login', {email, password});
    await dispatch(startSession(data));
  };
}

/** Sets the user's password with an administrator's `code`, and signs them in. */
export function redeemPasswordCode({email, code, password}) {
  return async (dispatch, _getState, {publicHttp}) => {
    const {data} = await publicHttp.post('/auth/set-password', {email, code, password});
    await dispatch(startSession(data));
  };
}

/** Tells the server about ended sessions. A token is kept until the server has answered. */
export function revokeEndedSessions() {
  return async (_dispatch, _getState, {credentials, publicHttp}) => {
    for (const refreshToken of await credentials.readUnrevokedTokens()) {
      try {
        await publicHttp.post('/auth/logout', {refreshToken});
      } catch (error) {
        if (error.isTransient) return;
      }
      await credentials.updateUnrevokedTokens(tokens =>
        tokens.filter(token => token !== refreshToken),
      );
    }
  };
}

export function signOut() {
  return async (dispatch, _getState, {session, credentials}) => {
    if (!session) return;
    const {refreshToken} = session.client.getTokens();
    await credentials
      .updateUnrevokedTokens(tokens => [...tokens, refreshToken])
      .catch(error => logError('queue the token revocation', error));
    await dispatch(closeSession());
  };
}
