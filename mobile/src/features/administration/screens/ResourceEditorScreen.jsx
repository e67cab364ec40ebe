import {RESOURCE_GROUP_LABELS, RESOURCE_KIND_LABELS, resourceSchema} from '@sunward/domain';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {
  Button,
  FormChoiceField,
  FormScreen,
  FormSwitchRow,
  FormTextField,
  RowGroup,
  showToast,
} from '../../../design-system';
import {GlobeIcon} from '../../../design-system/icons';
import {getChangedFields} from '../../../utils/getChangedFields';
import {DiscardPrompt} from '../../forms/DiscardPrompt';
import {toOptions} from '../../forms/toOptions';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {ConnectionBanner} from '../../sync-status/ConnectionBanner';
import {useCreateResourceMutation, useUpdateResourceMutation} from '../catalogApi';
import {ResourceSourceField} from '../components/ResourceSourceField';
import {useFileUpload} from '../useFileUpload';

const NEW_RESOURCE = {title: '', group: 'products', kind: 'pdf', url: '', public: false};
const GROUP_OPTIONS = toOptions(RESOURCE_GROUP_LABELS);
const KIND_OPTIONS = toOptions(RESOURCE_KIND_LABELS);

/** `route.params.resource` is the resource to edit, as the list showed it. */
export function ResourceEditorScreen({navigation, route}) {
  const resource = route.params?.resource;
  const [newId] = useState(() => createUuid());
  const [createResource] = useCreateResourceMutation();
  const [updateResource] = useUpdateResourceMutation();
  const upload = useFileUpload();
  const form = useValidatedForm({
    schema: resourceSchema,
    defaultValues: resource ?? NEW_RESOURCE,
    onSubmit: fields =>
      resource
        ? updateResource({id: resource.id, ...getChangedFields(resource, fields)}).unwrap()
        : createResource({id: newId, ...fields}).unwrap(),
    onSaved({title}) {
      showToast({message: `${title} saved`, tone: 'success'});
      navigation.goBack();
    },
  });
  const {control} = form;
  const kind = useWatch({control, name: 'kind'});

  return (
    <FormScreen
      title={resource ? 'Edit resource' : 'New resource'}
      onBack={navigation.goBack}
      banner={<ConnectionBanner form={form} />}
      footer={
        <Button
          label="Save resource"
          isLoading={form.isSubmitting}
          isDisabled={upload.isUploading}
          onPress={form.submit}
        />
      }>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        hint="Begin with a product’s name to list it on that product too."
      />
      <FormChoiceField control={control} name="group" label="Group" options={GROUP_OPTIONS} />
      <FormChoiceField
        control={control}
        name="kind"
        label="Type"
        options={KIND_OPTIONS}
        isDisabled={upload.isUploading}
      />
      <ResourceSourceField control={control} kind={kind} upload={upload} />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="public"
          icon={GlobeIcon}
          tone="success"
          title="Public"
          subtitle="Visitors can open it too."
        />
      </RowGroup>
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges || upload.isUploading} />
    </FormScreen>
  );
}
