import {videoLinkSchema} from '@sunward/domain';
import {Button, Sheet} from '../../../design-system';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {UrlField} from './UrlField';

function VideoLinkForm({onAdd, onClose}) {
  const form = useValidatedForm({
    schema: videoLinkSchema,
    defaultValues: {url: ''},
    onSubmit: ({url}) => onAdd(url),
    onSaved: onClose,
  });

  return (
    <>
      <UrlField
        control={form.control}
        name="url"
        label="Video link"
        autoFocus
        onDone={form.submit}
      />
      <Button label="Add video" onPress={form.submit} />
    </>
  );
}

export function VideoLinkSheet({isOpen, onAdd, onClose}) {
  return (
    <Sheet isOpen={isOpen} title="Link a video" onClose={onClose}>
      <VideoLinkForm onAdd={onAdd} onClose={onClose} />
    </Sheet>
  );
}
