import {createSlice} from '@reduxjs/toolkit';

/** Holds a press on an alert until it can be opened. It outlives the navigator during sign-in. */
const alertPressSlice = createSlice({
  name: 'alertPress',
  initialState: {pendingPress: null},
  reducers: {
    /** The payload is `{payload, action}`, as `pushService.onOpen` reports them. */
    alertPressed: (_state, {payload: press}) => ({pendingPress: press}),
    alertPressHandled: () => ({pendingPress: null}),
  },
  selectors: {selectPendingPress: state => state.pendingPress},
});

export const alertPressReducer = alertPressSlice.reducer;
export const {alertPressed, alertPressHandled} = alertPressSlice.actions;
export const {selectPendingPress} = alertPressSlice.selectors;
