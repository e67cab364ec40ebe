import {describeUploadLimits, MAX_PRODUCT_IMAGE_COUNT} from '@sunward/domain';
import {Button, Field, RowGroup, Section} from '../../../design-system';
import {ImagePlusIcon} from '../../../design-system/icons';
import {useListField} from '../useListField';
import {OrderedItemRow} from './OrderedItemRow';
import {ProductThumbnail} from './ProductThumbnail';
import {UploadProgress} from './UploadProgress';

export function ProductImagesField({form, upload}) {
  const {
    items: paths,
    errorProps,
    appendItem,
    moveItem,
    removeItem,
  } = useListField(form, 'imagePaths');

  async function addImage() {
    const path = await upload.pickAndUpload('image');
    if (path) appendItem(path);
  }

  return (
    <Section title="Images">
      {paths.length > 0 ? (
        <RowGroup>
          {paths.map((path, index) => (
            <OrderedItemRow
              key={path}
              leading={<ProductThumbnail path={path} size={44} />}
              title={index === 0 ? 'Cover' : `Image ${index + 1}`}
              itemName={`image ${index + 1}`}
              index={index}
              count={paths.length}
              onMove={newIndex => moveItem(index, newIndex)}
              onRemove={() => removeItem(index)}
            />
          ))}
        </RowGroup>
      ) : null}
      <Field
        {...errorProps}
        error={upload.error ?? errorProps.error}
        hint={`Up to ${MAX_PRODUCT_IMAGE_COUNT}. ${describeUploadLimits('image')}.`}>
        <UploadProgress upload={upload}>
          <Button
            variant="tonal"
            label="Add image"
            icon={ImagePlusIcon}
            isDisabled={paths.length >= MAX_PRODUCT_IMAGE_COUNT}
            onPress={addImage}
          />
        </UploadProgress>
      </Field>
    </Section>
  );
}
