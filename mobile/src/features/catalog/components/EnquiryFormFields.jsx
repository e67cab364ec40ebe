import {useSelector} from 'react-redux';
import {FormSelectField, FormTextField, Grid} from '../../../design-system';
import {SolarPanelIcon} from '../../../design-system/icons';
import {selectIsSignedIn} from '../../../sync/sessionSlice';

export function EnquiryFormFields({form: {control, setFocus}, isQuote, productOptions}) {
  // A signed-in user fills the form in for a customer, so autofill would offer the wrong details.
  const canAutofill = !useSelector(selectIsSignedIn);
  const getTextProps = (name, {nextName, autoComplete}) => ({
    control,
    name,
    autoComplete: canAutofill ? autoComplete : 'off',
    autoCorrect: false,
    onNext: () => setFocus(nextName),
  });

  return (
    <>
      {productOptions.length > 0 ? (
        <FormSelectField
          control={control}
          name="productId"
          label="Product"
          placeholder="Any product"
          icon={SolarPanelIcon}
          options={productOptions}
          isClearable
        />
      ) : null}
      {isQuote ? (
        <Grid>
          <FormTextField
            {...getTextProps('quantity', {nextName: 'postcode', autoComplete: 'off'})}
            label="Quantity"
            keyboardType="number-pad"
            selectTextOnFocus
          />
          <FormTextField
            {...getTextProps('postcode', {nextName: 'name', autoComplete: 'postal-code'})}
            label="Site postcode"
            autoCapitalize="characters"
          />
        </Grid>
      ) : null}
      <FormTextField
        {...getTextProps('name', {nextName: 'phone', autoComplete: 'name'})}
        label="Name"
        autoCapitalize="words"
      />
      <FormTextField
        {...getTextProps('phone', {nextName: 'email', autoComplete: 'tel'})}
        label="Phone"
        hint="A phone or an email is enough"
        keyboardType="phone-pad"
      />
      <FormTextField
        {...getTextProps('email', {nextName: 'message', autoComplete: 'email'})}
        label="Email"
        keyboardType="email-address"
        autoCapitalize="none"
      />
      <FormTextField
        control={control}
        name="message"
        label="Message"
        placeholder={isQuote ? 'Your roof, bill and timing' : 'How can we help?'}
        multiline
      />
    </>
  );
}
