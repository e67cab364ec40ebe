import {usePreventRemove} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Button, ProgressBar, Screen, Stack, Text} from '../../../design-system';
import {selectIsOffline} from '../../../sync/connectionSlice';
import {formatCount} from '../../../utils/formatText';
import {IMPORT_STEPS, useImportWizard} from '../useImportWizard';
import {ColumnsStep} from './ColumnsStep';
import {FileStep} from './FileStep';
import {ImportBanner} from './ImportBanner';
import {ReviewStep} from './ReviewStep';

function describeStep({step, preview, chooseFile, confirmColumns, confirmImport}) {
  if (step === 'file') {
    return {
      title: 'Import leads',
      Content: FileStep,
      actionLabel: 'Choose file',
      onAction: chooseFile,
    };
  }
  if (step === 'columns') {
    return {
      title: 'Match columns',
      Content: ColumnsStep,
      actionLabel: 'Continue',
      onAction: confirmColumns,
    };
  }
  const actionLabel = `Import ${formatCount(preview.rowCount, 'row')}`;
  return {title: 'Review', Content: ReviewStep, actionLabel, onAction: confirmImport};
}

function UploadStatus({progress}) {
  const label = progress < 1 ? `Uploading, ${Math.round(progress * 100)}%` : 'Reading the file…';
  return (
    <Stack gap="xs">
      <Text variant="secondary">{label}</Text>
      <ProgressBar label="Upload" progress={progress} />
    </Stack>
  );
}

export function ImportWizard({onBack, onStarted}) {
  const isOffline = useSelector(selectIsOffline);
  const wizard = useImportWizard(onStarted);
  const {step, upload} = wizard;
  const {title, Content, actionLabel, onAction} = describeStep(wizard);

  // Back, from the header or the system, returns to the previous step.
  usePreventRemove(step !== 'file', wizard.goToPreviousStep);

  return (
    <Screen
      key={step}
      title={title}
      subtitle={`Step ${IMPORT_STEPS.indexOf(step) + 1} of ${IMPORT_STEPS.length}`}
      width={step === 'file' ? 'narrow' : 'regular'}
      footerWidth="narrow"
      onBack={onBack}
      banner={<ImportBanner error={upload.error} />}
      footer={
        <>
          {upload.isUploading ? <UploadStatus progress={upload.progress} /> : null}
          <Button
            label={actionLabel}
            isLoading={upload.isUploading}
            isDisabled={isOffline}
            onPress={onAction}
          />
        </>
      }>
      <Content wizard={wizard} />
    </Screen>
  );
}
