import {Card, IconButton, ProgressBar, Row, Stack, Text} from '../../../design-system';
import {XIcon} from '../../../design-system/icons';

/** Shows a `useFileUpload` upload while it runs, and otherwise `children`, which start one. */
export function UploadProgress({upload, children}) {
  if (!upload.isUploading) return children;

  return (
    <Card padding="compact">
      <Row gap="md">
        <Stack gap="xs" flex={1}>
          <Row justify="space-between">
            <Text variant="label" numberOfLines={1} flex={1}>
              {upload.fileName}
            </Text>
            <Text variant="caption">{`${Math.round(upload.progress * 100)}%`}</Text>
          </Row>
          <ProgressBar label={`Uploading ${upload.fileName}`} progress={upload.progress} />
        </Stack>
        <IconButton variant="plain" icon={XIcon} label="Cancel upload" onPress={upload.cancel} />
      </Row>
    </Card>
  );
}
