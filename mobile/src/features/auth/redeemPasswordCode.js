import {startSession} from './authThunks';

/** Sets the user's password with an administrator's `code`, and signs them in. */
export function redeemPasswordCode({email, code, password}) {
  return async (dispatch, _getState, {publicHttp}) => {
    const {data} = await publicHttp.post('/auth/set-password', {email, code, password});
    await dispatch(startSession(data));
  };
}
