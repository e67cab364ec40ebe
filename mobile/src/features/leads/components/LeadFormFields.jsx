import {getMorningAfterDays} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {
  FormChoiceField,
  FormDateField,
  FormSelectField,
  FormTextField,
  Grid,
  Section,
} from '../../../design-system';
import {selectIsManager} from '../../../sync/sessionSlice';
import {formatDateTime} from '../../../utils/formatDate';
import {useOwnerOptions} from '../../team/useOwnerOptions';
import {listStatusOptions} from '../leadStatusOptions';
import {DuplicateWarning} from './DuplicateWarning';

/** The fields of a new lead, or of `lead` when it is given. */
export function LeadFormFields({form: {control, setFocus}, lead}) {
  const isManager = useSelector(selectIsManager);
  const ownerOptions = useOwnerOptions();
  // Autofill would offer the user's own details, which are never the lead's.
  const getTextProps = (name, nextName) => ({
    control,
    name,
    autoComplete: 'off',
    autoCorrect: false,
    onNext: () => setFocus(nextName),
  });

  return (
    <>
      <Grid>
        <FormTextField
          {...getTextProps('firstName', 'lastName')}
          label="First name"
          autoCapitalize="words"
          autoFocus={!lead}
        />
        <FormTextField
          {...getTextProps('lastName', 'phone')}
          label="Last name"
          autoCapitalize="words"
        />
      </Grid>
      <FormTextField {...getTextProps('phone', 'email')} label="Phone" keyboardType="phone-pad" />
      <FormTextField
        {...getTextProps('email', 'company')}
        label="Email"
        keyboardType="email-address"
        autoCapitalize="none"
      />
      <DuplicateWarning control={control} leadId={lead?.id} />
      <FormTextField
        {...getTextProps('company', 'address')}
        label="Company"
        autoCapitalize="words"
      />
      <Section title="Site">
        <FormTextField
          {...getTextProps('address', 'postcode')}
          label="Address"
          autoCapitalize="words"
        />
        <Grid>
          <FormTextField
            {...getTextProps('postcode', 'systemSizeKw')}
            label="Postcode"
            autoCapitalize="characters"
          />
          <FormTextField
            {...getTextProps('systemSizeKw', 'notes')}
            label="System size"
            suffix="kW"
            keyboardType="decimal-pad"
          />
        </Grid>
      </Section>
      <Section title="Progress">
        <FormChoiceField
          control={control}
          name="status"
          label="Status"
          options={listStatusOptions(lead?.status)}
        />
        <FormDateField
          control={control}
          name="nextFollowUpAt"
          label="Next follow-up"
          mode="datetime"
          initialDate={new Date(getMorningAfterDays(new Date(), 1))}
          formatValue={formatDateTime}
          isClearable
        />
        {isManager ? (
          <FormSelectField control={control} name="ownerId" label="Owner" options={ownerOptions} />
        ) : null}
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </Section>
    </>
  );
}
