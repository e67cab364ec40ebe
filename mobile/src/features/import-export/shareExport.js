import {formatLocalDate} from '@sunward/domain';

/** Downloads the team's `type` ('leads' or 'deals') as CSV and opens the share sheet. */
export function shareExport(type) {
  return async (_dispatch, _getState, {adapters: {environment, files, share}, session}) => {
    // A download bypasses the HTTP client, which would renew an expired access token.
    await session.client.refreshTokens();
    const fileName = `sunward-${type}-${formatLocalDate(new Date())}.csv`;
    const uri = await files.downloadFile({
      url: `${environment.apiUrl}/${type}/export`,
      headers: {Authorization: `Bearer ${session.client.getTokens().accessToken}`},
      area: 'private',
      fileName,
    });
    await share.shareFile({uri, type: 'text/csv', title: fileName});
  };
}
