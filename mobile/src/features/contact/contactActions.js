import {createAction} from '@reduxjs/toolkit';

/** Dispatched once the dialer has opened for a lead. Payload: `{leadId, dealId?}`. */
export const callStarted = createAction('contact/callStarted');

/** Opens the dialer with the E.164 `phone`. Rejects when the device has no dialer. */
export function startCall({phone, leadId, dealId}) {
  return async (dispatch, _getState, {adapters}) => {
    const isDialing = await adapters.links.openUrl(`tel:${phone}`);
    if (isDialing && leadId) dispatch(callStarted({leadId, dealId}));
  };
}
