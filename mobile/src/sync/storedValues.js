import {createAction} from '@reduxjs/toolkit';
import {sessionClosed, sessionOpened} from './sessionSlice';

/*
 * Named JSON values that survive a restart. The 'device' scope is shared by everyone who uses the
 * device. The 'user' scope belongs to the signed-in user and is erased at sign-out.
 */

/** The one user value that outlives sign-out, because a session can end while a form is open. */
export const FORM_DRAFTS_NAME = 'formDrafts';

export const deviceValuesLoaded = createAction('storedValues/deviceValuesLoaded');
const valueStored = createAction('storedValues/valueStored');

export function storedValuesReducer(state = {device: {}, user: {}}, {type, payload}) {
  switch (type) {
    case deviceValuesLoaded.type:
      return {...state, device: payload};
    case sessionOpened.type:
      return {...state, user: payload.values};
    case sessionClosed.type:
      return {...state, user: {}};
    case valueStored.type:
      return {...state, [payload.scope]: {...state[payload.scope], [payload.name]: payload.value}};
    default:
      return state;
  }
}

export function selectStoredValue(state, scope, name) {
  return state.storedValues[scope][name];
}

/**
 * Replaces a value with `getNextValue(currentValue)`, on disk first and then in the store.
 * Updates run in order, so none is lost. It rejects when the device cannot store the value.
 */
export function updateStoredValue(scope, name, getNextValue) {
  return async (dispatch, getState, {deviceStorage, session}) => {
    const storage = scope === 'device' ? deviceStorage : session.storage;
    await storage.runExclusively(async () => {
      const value = getNextValue(selectStoredValue(getState(), scope, name));
      await storage.saveValue(name, value);
      dispatch(valueStored({scope, name, value}));
    });
  };
}
