import {handoverSchema, isSameTeamName, userSchema} from '@sunward/domain';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button, FormScreen, useLayout} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {selectCurrentUser} from '../../../sync/sessionSlice';
import {getChangedFields} from '../../../utils/getChangedFields';
import {DiscardPrompt} from '../../forms/DiscardPrompt';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {ConnectionBanner} from '../../sync-status/ConnectionBanner';
import {FormPlaceholder} from '../components/FormPlaceholder';
import {PersonFormFields} from '../components/PersonFormFields';
import {
  useCreatePersonMutation,
  useGetPersonQuery,
  useListPeopleQuery,
  useUpdatePersonMutation,
} from '../peopleApi';

const personFormSchema = userSchema.concat(handoverSchema);

function toFormValues({name = '', email = '', role = 'rep', teamName = '', isAdmin = false}) {
  return {name, email, role, teamName, isAdmin, successorId: null};
}

function PersonEditor({navigation, title, people, person}) {
  const {isTablet} = useLayout();
  const {id: currentUserId} = useSelector(selectCurrentUser);
  const [createPerson] = useCreatePersonMutation();
  const [updatePerson] = useUpdatePersonMutation();
  const [initialValues] = useState(() =>
    toFormValues(person ?? {teamName: people.find(({id}) => id === currentUserId)?.teamName}),
  );

  function savePerson({successorId, ...fields}) {
    if (!person) return createPerson(fields).unwrap();
    const isTeamChange = !isSameTeamName(fields.teamName, person.teamName);
    return updatePerson({
      userId: person.id,
      ...getChangedFields(initialValues, fields),
      ...(isTeamChange && {successorId}),
    }).unwrap();
  }

  function handleSaved({id: userId, isAdmin}) {
    if (userId === currentUserId && !isAdmin) navigation.popToTop();
    else if (person) navigation.goBack();
    else if (isTablet) navigation.popTo(ROUTES.people, {userId});
    else navigation.replace(ROUTES.personDetail, {userId});
  }

  const form = useValidatedForm({
    schema: personFormSchema,
    defaultValues: initialValues,
    onSubmit: savePerson,
    onSaved: handleSaved,
  });

  return (
    <FormScreen
      title={title}
      onBack={navigation.goBack}
      banner={<ConnectionBanner form={form} />}
      footer={<Button label="Save person" isLoading={form.isSubmitting} onPress={form.submit} />}>
      <PersonFormFields form={form} people={people} person={person} />
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}

export function PersonEditorScreen({navigation, route}) {
  const userId = route.params?.userId;
  const peopleQuery = useListPeopleQuery();
  const personQuery = useGetPersonQuery(userId, {skip: !userId});
  const title = userId ? 'Edit person' : 'New person';
  const pendingQuery = [peopleQuery, userId && personQuery].find(query => query && !query.data);

  if (pendingQuery) {
    return <FormPlaceholder title={title} query={pendingQuery} onBack={navigation.goBack} />;
  }
  return (
    <PersonEditor
      navigation={navigation}
      title={title}
      people={peopleQuery.data}
      person={personQuery.data}
    />
  );
}
