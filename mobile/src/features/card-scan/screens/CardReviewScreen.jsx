import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Card, FormScreen, Grid, spacing, Text, useLayout} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {DiscardPrompt} from '../../forms/DiscardPrompt';
import {DraftBanner} from '../../forms/DraftBanner';
import {SubmitError} from '../../forms/SubmitError';
import {CardFormFields} from '../components/CardFormFields';
import {CardPhoto} from '../components/CardPhoto';
import {MatchBanner} from '../components/MatchBanner';
import {RecognitionStatus} from '../components/RecognitionStatus';
import {UpdateLeadSheet} from '../components/UpdateLeadSheet';
import {useCardForm} from '../useCardForm';
import {useCardRecognition} from '../useCardRecognition';

export function CardReviewScreen({navigation, route}) {
  const {fileName} = route.params;
  const {isLandscape} = useLayout();
  const {form, draft, photoUri, matches, saveAsNew, saveAsUpdate} = useCardForm(fileName, leadId =>
    navigation.replace(ROUTES.leadDetail, {leadId}),
  );
  const recognition = useCardRecognition(fileName, form);
  // The sheet keeps the leads as they were on opening, so that a later change is detected.
  const [update, setUpdate] = useState({isOpen: false});
  const openUpdate = form.handleSubmit(fields => setUpdate({isOpen: true, fields, matches}));

  const retakeButton = (
    <Button
      variant="text"
      size="medium"
      label="Retake"
      onPress={() => navigation.replace(ROUTES.cardScan, {isRetake: true})}
    />
  );
  const footer =
    matches.length === 0 ? (
      <Button label="Save lead" isLoading={form.isSubmitting} onPress={saveAsNew} />
    ) : (
      <Grid gap="sm">
        <Button
          variant="tonal"
          label="Create new"
          isDisabled={form.isSubmitting}
          onPress={saveAsNew}
        />
        <Button
          label="Update existing"
          isDisabled={form.isSubmitting}
          onPress={() => openUpdate()}
          style={styles.updateButton}
        />
      </Grid>
    );

  return (
    <FormScreen
      title="Check details"
      onBack={navigation.goBack}
      actions={retakeButton}
      banner={<SubmitError form={form} />}
      footer={footer}>
      <DraftBanner draft={draft} />
      <CardPhoto uri={photoUri} style={isLandscape ? styles.landscapePhoto : null} />
      <RecognitionStatus recognition={recognition} />
      <MatchBanner matches={matches} />
      <CardFormFields form={form} recognition={recognition} />
      {recognition.result?.rawText ? (
        <Card title="Text on the card" gap="sm">
          <Text variant="secondary">Press and hold to copy.</Text>
          <Text selectable>{recognition.result.rawText}</Text>
        </Card>
      ) : null}
      {update.fields ? (
        <UpdateLeadSheet
          {...update}
          onConfirm={saveAsUpdate}
          onClose={() => setUpdate({...update, isOpen: false})}
        />
      ) : null}
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // Leaves room for every field without scrolling on a landscape tablet.
  landscapePhoto: {maxWidth: 440, alignSelf: 'center'},
  // Keeps the label on one line at a window width of 320.
  updateButton: {paddingHorizontal: spacing.xs},
});
