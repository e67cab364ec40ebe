import {isSameTeamName, ownsActiveRecords, ROLE_LABELS} from '@sunward/domain';
import {useWatch} from 'react-hook-form';
import {
  Banner,
  FormChoiceField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  RowGroup,
} from '../../../design-system';
import {ShieldCheckIcon} from '../../../design-system/icons';
import {toOptions} from '../../forms/toOptions';
import {
  describeActiveRecords,
  listSuccessorOptions,
  listTeamNames,
  ROLE_DESCRIPTIONS,
} from '../people';
import {SuggestedTextField} from './SuggestedTextField';

const ROLE_OPTIONS = toOptions(ROLE_LABELS);

function SuccessorField({control, people, person}) {
  const options = listSuccessorOptions(people, person);
  const nextStep =
    options.length > 0 ? 'Choose who takes them over.' : 'Add someone there to take them over.';

  return (
    <>
      <Banner
        tone="warning"
        title={`Records stay in ${person.teamName}`}
        message={`${person.name} has ${describeActiveRecords(person)}. ${nextStep}`}
      />
      <FormSelectField
        control={control}
        name="successorId"
        label="Hand over to"
        options={options}
      />
    </>
  );
}

/** `person` is absent for a new person. */
export function PersonFormFields({form, people, person}) {
  const {control} = form;
  const [role, teamName] = useWatch({control, name: ['role', 'teamName']});
  const needsSuccessor =
    person && ownsActiveRecords(person) && !isSameTeamName(teamName, person.teamName);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete="off"
        onNext={() => form.setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label="Work email"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        onNext={() => form.setFocus('teamName')}
      />
      <SuggestedTextField
        control={control}
        name="teamName"
        label="Team"
        hint="Choose a team, or type a name to start a new one."
        autoCapitalize="words"
        suggestions={listTeamNames(people)}
      />
      {needsSuccessor ? <SuccessorField control={control} people={people} person={person} /> : null}
      <FormChoiceField
        control={control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_DESCRIPTIONS[role]}
      />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="isAdmin"
          icon={ShieldCheckIcon}
          tone="info"
          title="Administrator"
          subtitle="Manages people, the catalog and settings. Sees no extra leads or deals."
        />
      </RowGroup>
    </>
  );
}
