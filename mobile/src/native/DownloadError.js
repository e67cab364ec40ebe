/** The server answered a download with a status outside 2xx. */
export class DownloadError extends Error {
  constructor(status) {
    super(`Download status must be 2xx, received ${status}`);
    this.name = 'DownloadError';
    this.status = status;
  }
}
