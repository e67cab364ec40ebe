import {createAction} from '@reduxjs/toolkit';

// These actions change the record cache and the outbox together, so one write stores both.

/** Payload: one page of `GET /sync`, and `receivedAt`. */
export const pageReceived = createAction('sync/pageReceived');

/** Payload: `{entryId, writes, removals}`. A write is `{type, record, previousUpdatedAt}`. */
export const entryAcknowledged = createAction('sync/entryAcknowledged');

/** Payload: `{uploadId, writes}`. */
export const uploadAttached = createAction('sync/uploadAttached');

/** Payload: `{entryId, type, currentRecord}`, from a 409 response. */
export const entryConflicted = createAction('sync/entryConflicted');
