import {act, fireEvent, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {storeTestPhoto} from '../../../../test/storeTestPhoto';
import {closeSession} from '../../auth/sessionLifecycle';
import {saveDraft, selectDraftPhotoNames} from '../../forms/formDrafts';
import {CardReviewScreen} from './CardReviewScreen';

const SCAN_RESULT = {
  name: 'Tom Whelan',
  company: 'Whelan Dairy',
  phone: '+61491570156',
  email: 'tom@example.com',
  confidence: {name: 0.98, company: 0.61, phone: 0.99, email: 0.97},
  rawText: 'Whelan Dairy\nOwner and Farm Manager',
};

const CLEARED_COMPANY_DRAFT = {values: {company: ''}, baseValues: {company: 'Whelan Dairy'}};

function renderReview({scanRoute = SCAN_RESULT, leads = [], draft} = {}) {
  const params = {};
  return renderWithProviders(CardReviewScreen, {
    params,
    records: {leads},
    routes: {'POST /scan': scanRoute},
    async beforeLaunch(adapters) {
      params.fileName = await storeTestPhoto(adapters);
    },
    async beforeRender({store}) {
      if (!draft) return;
      const {fileName} = params;
      await store.dispatch(saveDraft(`card ${fileName}`, {...draft, photoFileName: fileName}));
    },
  });
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', {name}));
}

const waitForRecognition = () => screen.findByText('Text on the card');

async function waitForSave({store, navigationActions}) {
  await waitFor(() => expect(navigationActions).toHaveLength(1));
  return store.getState().outbox;
}

test('asks the user to check a field of low confidence', async () => {
  await renderReview();

  expect(await screen.findByText('61% · please check')).toBeOnTheScreen();
});

test('drops the confidence of a field that the user corrects', async () => {
  await renderReview();
  await screen.findByText('61% · please check');

  fireEvent.changeText(screen.getByLabelText('Company'), 'Whelan Dairy Co');

  expect(screen.queryByText('61% · please check')).not.toBeOnTheScreen();
});

test('a late result fills only the fields that are still empty', async () => {
  let sendResult;
  const response = new Promise(resolve => {
    sendResult = () => resolve({body: SCAN_RESULT});
  });
  await renderReview({scanRoute: () => response});
  fireEvent.changeText(screen.getByLabelText('Company'), 'Berry Milk');

  sendResult();
  await waitForRecognition();

  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Berry Milk');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('tom@example.com');
});

test('saving queues a lead from a card scan, with its photo', async () => {
  const app = await renderReview();
  await waitForRecognition();

  await pressButton('Save lead');

  const {entries, uploads} = await waitForSave(app);
  expect(entries).toMatchObject([
    {operation: 'createLead', fields: {phone: '+61491570156', source: 'card_scan'}},
  ]);
  expect(uploads).toMatchObject([{purpose: 'card', parentId: entries[0].recordId}]);
});

test('a saved lead does not show as its own duplicate', async () => {
  const app = await renderReview();
  await waitForRecognition();

  await pressButton('Save lead');
  await waitForSave(app);

  expect(screen.queryByText(/is already a lead/)).not.toBeOnTheScreen();
});

test('a new lead needs a name', async () => {
  await renderReview({scanRoute: {...SCAN_RESULT, name: null}});
  await waitForRecognition();

  await pressButton('Save lead');

  expect(await screen.findByText('Add a first or last name')).toBeOnTheScreen();
});

test('an update shows the value that it replaces', async () => {
  await renderReview({leads: [buildLead({company: 'Berry Milk'})]});

  await pressButton('Update existing');

  expect(await screen.findByText('was Berry Milk')).toBeOnTheScreen();
});

test('an update sends only what the card adds or changes', async () => {
  const lead = buildLead({company: 'Berry Milk'});
  const scanRoute = {...SCAN_RESULT, name: null, company: null};
  const app = await renderReview({scanRoute, leads: [lead]});

  await pressButton('Update existing');
  await pressButton('Save changes');

  const {entries} = await waitForSave(app);
  expect(entries.map(({recordId, fields}) => [recordId, fields])).toEqual([
    [lead.id, {email: 'tom@example.com'}],
  ]);
});

test('the user picks when the phone and the email match different leads', async () => {
  const emailLead = buildLead({firstName: 'Thomas', phone: null, email: 'tom@example.com'});
  const app = await renderReview({leads: [buildLead(), emailLead]});
  await pressButton('Update existing');
  expect(await screen.findByRole('button', {name: 'Save changes'})).toBeDisabled();

  fireEvent.press(screen.getByRole('radio', {name: /Thomas Whelan/}));
  await screen.findByText('Card photo');
  await pressButton('Save changes');

  expect((await waitForSave(app)).entries).toMatchObject([{recordId: emailLead.id}]);
});

test('"Create new" leaves the matching lead alone', async () => {
  const app = await renderReview({leads: [buildLead()]});

  await pressButton('Create new');

  expect((await waitForSave(app)).entries).toMatchObject([{operation: 'createLead'}]);
});

test('a refused recognition can be tried again', async () => {
  const refusal = {status: 503, body: {error: {code: 'scan_busy', message: 'Busy'}}};
  const {api} = await renderReview({scanRoute: () => refusal});
  await screen.findByText('Card reading is busy');
  api.routes['POST /scan'] = SCAN_RESULT;

  await pressButton('Try again');

  expect(await screen.findByDisplayValue('Whelan Dairy')).toBeOnTheScreen();
});

test('leaving without a save removes the photo', async () => {
  const {adapters} = await renderReview();
  await waitForRecognition();

  screen.unmount();

  await waitFor(() => expect(adapters.files.listPaths()).toEqual([]));
});

test('leaving after a save keeps the photo', async () => {
  const app = await renderReview();
  await waitForRecognition();
  await pressButton('Save lead');
  await waitForSave(app);

  await act(async () => screen.unmount());

  expect(app.adapters.files.listPaths()).toHaveLength(1);
});

test('the end of the session keeps the photo of a card with typed details', async () => {
  const {store, adapters} = await renderReview();
  await waitForRecognition();
  fireEvent.changeText(screen.getByLabelText('Company'), 'Berry Milk');

  await act(() => store.dispatch(closeSession()));
  await act(async () => screen.unmount());

  expect(adapters.files.listPaths()).toHaveLength(1);
});

test('a field that the user cleared stays empty in a restored card', async () => {
  await renderReview({draft: CLEARED_COMPANY_DRAFT});

  await waitForRecognition();

  expect(screen.getByLabelText('Company')).toHaveDisplayValue('');
});

test('leaving a restored card removes a draft that only cleared a field', async () => {
  const {store} = await renderReview({draft: CLEARED_COMPANY_DRAFT});
  await waitForRecognition();

  await act(async () => screen.unmount());

  await waitFor(() => expect(selectDraftPhotoNames(store.getState())).toEqual([]));
});
