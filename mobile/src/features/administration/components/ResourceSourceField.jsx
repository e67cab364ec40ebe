import {describeUploadLimits, isMediaPath} from '@sunward/domain';
import {useEffect} from 'react';
import {useController} from 'react-hook-form';
import {Button, Field, IconButton, MenuRow, RowGroup, useFormPicker} from '../../../design-system';
import {CloudCheckIcon, TrashIcon, UploadIcon} from '../../../design-system/icons';
import {UploadProgress} from './UploadProgress';
import {UrlField} from './UrlField';

function UploadedFileField({control}) {
  const {field, errorProps} = useFormPicker({control, name: 'url'});

  return (
    <Field label="File" {...errorProps}>
      <RowGroup>
        <MenuRow
          icon={CloudCheckIcon}
          tone="success"
          title="File uploaded"
          subtitle={`${field.value.split('.').pop().toUpperCase()} file`}
          action={
            <IconButton
              variant="plain"
              icon={TrashIcon}
              label="Remove file"
              onPress={() => field.onChange('')}
            />
          }
        />
      </RowGroup>
    </Field>
  );
}

/** The `url` of a resource of `kind`: an uploaded file or a link. */
export function ResourceSourceField({control, kind, upload}) {
  const {field} = useController({control, name: 'url'});
  const {setError: setUploadError} = upload;

  // An upload error names the formats and limit of the previous kind.
  useEffect(() => setUploadError(null), [kind, setUploadError]);

  async function addFile() {
    const path = await upload.pickAndUpload(kind);
    if (path) field.onChange(path);
  }

  if (isMediaPath(field.value)) return <UploadedFileField control={control} />;
  if (kind === 'link') return <UrlField control={control} name="url" label="Link" />;
  return (
    <>
      <Field label="File" error={upload.error} hint={`${describeUploadLimits(kind)}.`}>
        <UploadProgress upload={upload}>
          <Button variant="tonal" label="Upload a file" icon={UploadIcon} onPress={addFile} />
        </UploadProgress>
      </Field>
      <UrlField control={control} name="url" label="Or a link" isDisabled={upload.isUploading} />
    </>
  );
}
