import {useWatch} from 'react-hook-form';
import {Field, FormTextField, Grid, useLayout} from '../../../design-system';
import {isLowConfidence} from '../cardFields';
import {ConfidenceBadge} from './ConfidenceBadge';

export function CardFormFields({form: {control, setFocus}, recognition}) {
  const {isTablet} = useLayout();
  const values = useWatch({control});
  const {result, recognizedValues} = recognition;

  /** Confidence describes recognised text, so it goes once the user changes one of `inputNames`. */
  function getConfidenceProps(resultName, inputNames = [resultName]) {
    const isAsRecognized =
      result?.[resultName] && inputNames.every(name => values[name] === recognizedValues[name]);
    if (!isAsRecognized) return {};
    const confidence = result.confidence[resultName];
    return {
      labelAccessory: <ConfidenceBadge confidence={confidence} />,
      tone: isLowConfidence(confidence) ? 'warning' : undefined,
    };
  }

  // Autofill would offer the user's own details, which are never the lead's.
  const textProps = {control, autoComplete: 'off', autoCorrect: false, autoCapitalize: 'words'};
  const nameProps = getConfidenceProps('name', ['firstName', 'lastName']);

  return (
    <>
      <Field label="Name" labelAccessory={nameProps.labelAccessory}>
        <Grid>
          <FormTextField
            {...textProps}
            name="firstName"
            aria-label="First name"
            placeholder="First name"
            tone={nameProps.tone}
            onNext={() => setFocus('lastName')}
          />
          <FormTextField
            {...textProps}
            name="lastName"
            aria-label="Last name"
            placeholder="Last name"
            tone={nameProps.tone}
            onNext={() => setFocus('company')}
          />
        </Grid>
      </Field>
      <FormTextField
        {...textProps}
        {...getConfidenceProps('company')}
        name="company"
        label="Company"
        onNext={() => setFocus('phone')}
      />
      <Grid columnCount={isTablet ? 2 : 1}>
        <FormTextField
          {...textProps}
          {...getConfidenceProps('phone')}
          name="phone"
          label="Phone"
          keyboardType="phone-pad"
          onNext={() => setFocus('email')}
        />
        <FormTextField
          {...textProps}
          {...getConfidenceProps('email')}
          name="email"
          label="Email"
          keyboardType="email-address"
          autoCapitalize="none"
          returnKeyType="done"
        />
      </Grid>
    </>
  );
}
