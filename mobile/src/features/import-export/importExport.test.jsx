import {screen, userEvent} from '@testing-library/react-native';
import {buildUser} from '../../../test/builders';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {ImportExportScreen} from './screens/ImportExportScreen';
import {LeadImportScreen} from './screens/LeadImportScreen';

const JOB = {
  id: 'job',
  status: 'completed',
  fileName: 'leads.csv',
  rowCount: 3,
  createdCount: 1,
  duplicateCount: 1,
  failedCount: 1,
  skippedColumns: [],
  skippedSheets: [],
  rowErrors: [{rowNumber: 4, name: 'Cy', message: 'Add a phone or email.'}],
  duplicateRows: [{rowNumber: 3, name: 'Ann', message: 'Same phone as row 2.'}],
  createdAt: '2027-01-05T00:00:00.000Z',
};
const PREVIEW = {
  rowCount: 1,
  headerRowNumber: 1,
  sheetName: null,
  columns: ['Name', 'Phone', 'Roof'].map((header, index) => ({
    index,
    header,
    valueCount: 1,
    sampleValues: ['Value'],
  })),
  columnMapping: ['fullName', 'phone', null],
  skippedColumns: ['Roof'],
  skippedSheets: [],
  readingRules: [{header: 'Follow up', rule: '“03/04/2027” is read day first.'}],
  rows: [{rowNumber: 2, name: 'Cy', message: 'Add a phone or email.'}],
};

const pressButton = async name => userEvent.press(await screen.findByRole('button', {name}));

function renderAsManager(Screen, options) {
  return renderWithProviders(Screen, {user: buildUser({role: 'manager'}), ...options});
}

function renderReport(route) {
  return renderAsManager(LeadImportScreen, {
    params: {importId: 'job'},
    routes: {'GET /lead-imports/job': route},
  });
}

async function chooseFile(previewRoute, content = 'Name') {
  const {adapters} = await renderAsManager(LeadImportScreen, {
    routes: {'POST /lead-imports/preview': previewRoute},
  });
  adapters.documentPicker.setNextFile(new File([content], 'leads.csv'));
  await pressButton('Choose file');
}

test('refuses a file over 20 MB on the device', async () => {
  await chooseFile(PREVIEW, new Uint8Array(20 * 1024 * 1024 + 1));

  expect(await screen.findByText(/This file is over 20 MB/)).toBeOnTheScreen();
});

test('shows why the server refuses a file', async () => {
  const error = {code: 'validation_failed', message: 'This file is empty'};

  await chooseFile(() => ({status: 400, body: {error}}));

  expect(await screen.findByText('This file is empty')).toBeOnTheScreen();
});

test('asks for a missing column before the review', async () => {
  await chooseFile({...PREVIEW, columnMapping: [null, 'phone', null]});

  await pressButton('Continue');

  expect(await screen.findByText('Choose the column that holds the name')).toBeOnTheScreen();
});

test('states the reading rules and the skipped columns in the review', async () => {
  await chooseFile(PREVIEW);

  await pressButton('Continue');

  expect(await screen.findByText('“03/04/2027” is read day first.')).toBeOnTheScreen();
  expect(screen.getByText('1 column skipped')).toBeOnTheScreen();
});

test('follows a running import to its report', async () => {
  const {api} = await renderReport({...JOB, status: 'running', rowCount: 10});
  await screen.findByText('3 of 10 rows');

  api.routes['GET /lead-imports/job'] = JOB;

  expect(await screen.findByText('1 lead created', {}, {timeout: 10_000})).toBeOnTheScreen();
});

test('lists the duplicate rows of a report', async () => {
  await renderReport(JOB);

  await userEvent.press(await screen.findByRole('tab', {name: 'Duplicate rows'}));

  expect(await screen.findByText('Same phone as row 2.')).toBeOnTheScreen();
});

test('says how far a failed import came', async () => {
  await renderReport({...JOB, status: 'failed', rowCount: 10, failureMessage: 'Interrupted.'});

  expect(await screen.findByText('Stopped after 3 of 10 rows')).toBeOnTheScreen();
});

test('disables importing and exporting offline', async () => {
  await renderAsManager(ImportExportScreen, {isOffline: true});

  expect(await screen.findByText('Import and export need a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import leads'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Export leads'})).toBeDisabled();
});

test('reports an export that fails', async () => {
  await renderAsManager(ImportExportScreen, {routes: {'GET /lead-imports': {items: [JOB]}}});

  await pressButton('Export deals');

  expect(await screen.findByText(/^Could not export/)).toBeOnTheScreen();
});
