import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {
  IconButton,
  ProgressBar,
  Screen,
  showToast,
  Skeleton,
  SkeletonGroup,
  Stack,
} from '../../../design-system';
import {ShareIcon} from '../../../design-system/icons';
import {logError} from '../../../utils/logError';
import {loadMediaFile} from '../../media/mediaRequests';
import {useMediaFile} from '../../media/useMediaFile';
import {LoadFailure} from '../../sync-status/LoadFailure';
import {getDownloadOptions, getSharedFileName} from '../pdfFiles';
import {refreshStoredPdf} from '../refreshStoredPdf';
import {PdfViewer} from './PdfViewer';

export function PdfResourceScreen({resource, onBack}) {
  const dispatch = useDispatch();
  const {files, share} = useAdapters();
  const [progress, setProgress] = useState(0);
  const {url} = resource;
  const {area, fileName} = getDownloadOptions(resource);
  const {uri, error, retry} = useMediaFile(url, {area, fileName, onProgress: setProgress});

  useEffect(() => {
    dispatch(refreshStoredPdf(url, {area, fileName}));
  }, [area, dispatch, fileName, url]);

  function replaceFile() {
    return dispatch(loadMediaFile(url, {area, fileName, shouldReplace: true})).catch(() =>
      showToast({message: 'Could not download the document again', tone: 'error'}),
    );
  }

  async function shareFile() {
    try {
      const copyUri = await files.copyToDownloads({
        uri,
        area,
        fileName: getSharedFileName(resource),
      });
      await share.shareFile({uri: copyUri, type: 'application/pdf', title: resource.title});
    } catch (shareError) {
      logError('share a resource', shareError);
      showToast({message: 'Could not share the document', tone: 'error'});
    }
  }

  function renderContent() {
    if (uri) return <PdfViewer uri={uri} onRetry={replaceFile} />;
    if (error) return <LoadFailure subject="this document" error={error} onRetry={retry} />;
    return (
      <Stack padding="lg">
        <ProgressBar label="Downloading the document" progress={progress} />
        <SkeletonGroup label="Loading the document">
          <Skeleton height={110} radius="card" />
          <Skeleton width="70%" />
          <Skeleton />
          <Skeleton width="85%" />
        </SkeletonGroup>
      </Stack>
    );
  }

  return (
    <Screen
      title={resource.title}
      isScrollable={false}
      onBack={onBack}
      actions={
        uri && resource.public ? (
          <IconButton icon={ShareIcon} label="Share" onPress={shareFile} />
        ) : null
      }>
      {renderContent()}
    </Screen>
  );
}
