import {currentUserChanged} from '../../sync/sessionSlice';

/** Saves `toggles` on the server, which applies them to all of the user's devices. */
export function saveAlertToggles(toggles) {
  return async (dispatch, _getState, {session}) => {
    const {data} = await session.client.http.patch('/profile', toggles);
    dispatch(currentUserChanged(data));
  };
}

/** A plain request, so that neither password enters the store. */
export function changePassword({currentPassword, newPassword}) {
  return async (_dispatch, _getState, {session}) => {
    await session.client.http.post('/profile/password', {currentPassword, newPassword});
  };
}
