/** The most notifications that one request marks as read. */
export const MAX_READ_BATCH_SIZE = 500;
