import {getColumnMappingError, MAX_IMPORT_MEGABYTE_COUNT} from '@sunward/domain';
import {useEffect, useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {useAdapters} from '../../adapters/AdaptersContext';
import {selectCurrentUser} from '../../sync/sessionSlice';
import {logError} from '../../utils/logError';
import {UNREADABLE_FILE_MESSAGE, useUpload} from '../media/useUpload';
import {previewImport, startImport} from './importRequests';

export const IMPORT_STEPS = ['file', 'columns', 'review'];

/** Returns the state and actions of the steps before an import. `onStarted(job)` follows the last. */
export function useImportWizard(onStarted) {
  const {documentPicker, files} = useAdapters();
  const userId = useSelector(state => selectCurrentUser(state)?.id);
  const upload = useUpload();
  const [step, setStep] = useState('file');
  const [file, setFile] = useState(null);
  const [preview, setPreview] = useState(null);
  const [columnMapping, setColumnMapping] = useState([]);
  const [ownerId, setOwnerId] = useState(userId);

  // The picker's copy holds customers' details, so it goes as soon as it is not needed.
  useEffect(() => {
    if (!file) return undefined;
    return () => {
      files.removeTemporaryFile(file.uri).catch(error => logError('remove an import file', error));
    };
  }, [file, files]);

  async function pickFile() {
    try {
      return await documentPicker.pickFile('spreadsheet');
    } catch (error) {
      logError('pick an import file', error);
      upload.setError(UNREADABLE_FILE_MESSAGE);
      return null;
    }
  }

  async function chooseFile() {
    const pickedFile = await pickFile();
    if (!pickedFile) return;
    setFile(pickedFile);
    if (pickedFile.size > MAX_IMPORT_MEGABYTE_COUNT * 1024 * 1024) {
      upload.setError(
        `This file is over ${MAX_IMPORT_MEGABYTE_COUNT} MB. Split it into smaller files.`,
      );
      return;
    }
    const newPreview = await upload.sendFile(previewImport, {file: pickedFile});
    if (!newPreview) return;
    setPreview(newPreview);
    setColumnMapping(newPreview.columnMapping);
    setStep('columns');
  }

  function mapColumn(index, field) {
    upload.setError(null);
    setColumnMapping(fields =>
      fields.map((other, otherIndex) => (otherIndex === index ? field : other)),
    );
  }

  async function confirmColumns() {
    const mappingError = getColumnMappingError(columnMapping);
    upload.setError(mappingError);
    if (mappingError) return;
    const newPreview = shallowEqual(columnMapping, preview.columnMapping)
      ? preview
      : await upload.sendFile(previewImport, {file, columnMapping});
    if (!newPreview) return;
    setPreview(newPreview);
    setStep('review');
  }

  async function confirmImport() {
    const job = await upload.sendFile(startImport, {file, columnMapping, ownerId});
    if (job) onStarted(job);
  }

  function goToPreviousStep() {
    upload.cancel();
    upload.setError(null);
    setStep(IMPORT_STEPS[IMPORT_STEPS.indexOf(step) - 1]);
  }

  return {
    step,
    file,
    preview,
    columnMapping,
    ownerId,
    upload,
    setOwnerId,
    chooseFile,
    mapColumn,
    confirmColumns,
    confirmImport,
    goToPreviousStep,
  };
}
