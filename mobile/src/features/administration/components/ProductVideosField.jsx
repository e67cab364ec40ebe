import {describeUploadLimits, isMediaPath, MAX_PRODUCT_VIDEO_COUNT} from '@sunward/domain';
import {useState} from 'react';
import {Button, Field, Grid, IconTile, RowGroup, Section} from '../../../design-system';
import {CirclePlayIcon, LinkIcon, UploadIcon} from '../../../design-system/icons';
import {useListField} from '../useListField';
import {OrderedItemRow} from './OrderedItemRow';
import {UploadProgress} from './UploadProgress';
import {VideoLinkSheet} from './VideoLinkSheet';

export function ProductVideosField({form, upload}) {
  const {
    items: urls,
    errorProps,
    appendItem,
    moveItem,
    removeItem,
  } = useListField(form, 'videoUrls');
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const isFull = urls.length >= MAX_PRODUCT_VIDEO_COUNT;

  async function addVideo() {
    const path = await upload.pickAndUpload('video');
    if (path) appendItem(path);
  }

  return (
    <Section title="Videos">
      {urls.length > 0 ? (
        <RowGroup>
          {urls.map((url, index) => (
            <OrderedItemRow
              key={url}
              leading={<IconTile icon={isMediaPath(url) ? CirclePlayIcon : LinkIcon} size={44} />}
              title={`Video ${index + 1}`}
              subtitle={isMediaPath(url) ? 'Uploaded' : url}
              itemName={`video ${index + 1}`}
              index={index}
              count={urls.length}
              onMove={newIndex => moveItem(index, newIndex)}
              onRemove={() => removeItem(index)}
            />
          ))}
        </RowGroup>
      ) : null}
      <Field
        {...errorProps}
        error={upload.error ?? errorProps.error}
        hint={`Up to ${MAX_PRODUCT_VIDEO_COUNT}. ${describeUploadLimits('video')}, or a link.`}>
        <UploadProgress upload={upload}>
          <Grid gap="sm">
            <Button
              variant="tonal"
              label="Upload"
              aria-label="Upload a video"
              icon={UploadIcon}
              isDisabled={isFull}
              onPress={addVideo}
            />
            <Button
              variant="tonal"
              label="Link"
              aria-label="Link a video"
              icon={LinkIcon}
              isDisabled={isFull}
              onPress={() => setIsLinkSheetOpen(true)}
            />
          </Grid>
        </UploadProgress>
      </Field>
      <VideoLinkSheet
        isOpen={isLinkSheetOpen}
        onAdd={appendItem}
        onClose={() => setIsLinkSheetOpen(false)}
      />
    </Section>
  );
}
