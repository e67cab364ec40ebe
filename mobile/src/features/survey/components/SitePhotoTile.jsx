import {SITE_PHOTO_LABELS} from '@sunward/domain';
import {StyleSheet} from 'react-native';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {Badge, Button, IconButton, Row, Stack, Text} from '../../../design-system';
import {CloudCheckIcon, TrashIcon} from '../../../design-system/icons';
import {retryUpload} from '../../../sync/outboxRepairs';
import {useSaveAction} from '../../forms/useSaveAction';
import {PhotoPreview} from '../../media/PhotoPreview';
import {UploadBadge} from '../../media/UploadBadge';
import {useMediaFile} from '../../media/useMediaFile';

export function SitePhotoTile({photo, onDelete}) {
  const {files} = useAdapters();
  const saveAction = useSaveAction();
  const {upload} = photo;
  const uploadedFile = useMediaFile(photo.path);
  const file = upload ? {uri: files.getPhotoUri(upload.fileName)} : uploadedFile;
  const label = SITE_PHOTO_LABELS[photo.label];

  return (
    <Stack gap="xxs">
      <PhotoPreview {...file} label={`${label} photo`} style={styles.photo} />
      <Row>
        <Text variant="bodyBold" flex={1}>
          {label}
        </Text>
        <IconButton
          variant="plain"
          size="small"
          icon={TrashIcon}
          color="textSecondary"
          label={`Delete ${label.toLowerCase()} photo`}
          onPress={onDelete}
        />
      </Row>
      <Row>
        {upload ? (
          <UploadBadge upload={upload} />
        ) : (
          <Badge tone="success" icon={CloudCheckIcon} label="Uploaded" />
        )}
      </Row>
      {upload?.status === 'failed' ? (
        <Stack gap="sm">
          <Text variant="secondary" color="error">
            {upload.error.message}
          </Text>
          <Button
            variant="tonal"
            size="small"
            label="Try again"
            aria-label={`Upload ${label.toLowerCase()} photo again`}
            onPress={() => saveAction(retryUpload(upload))}
          />
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({photo: {width: '100%', aspectRatio: 4 / 3}});
