import {buildFileRequest} from '../../api/buildFileRequest';
import {remoteApi} from '../../api/remoteApi';
import {createPhotoPart} from '../../sync/createPhotoPart';

// The form can be filled in meanwhile, so this leaves time for a slow upload.
const SCAN_TIMEOUT_MS = 30_000;

const cardScanApi = remoteApi.injectEndpoints({
  endpoints: builder => ({
    scanCard: builder.mutation({
      queryFn(fileName, {extra: {adapters}}, _options, runRequest) {
        const request = buildFileRequest('/scan', createPhotoPart(adapters.files, fileName), {
          region: adapters.locale.getRegion() ?? '',
        });
        return runRequest({...request, timeout: SCAN_TIMEOUT_MS});
      },
    }),
  }),
});

export const {useScanCardMutation} = cardScanApi;
