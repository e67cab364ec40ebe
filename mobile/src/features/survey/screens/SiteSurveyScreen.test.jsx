import {randomUUID} from 'node:crypto';
import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {buildDeal, buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {selectRecords} from '../../../sync/recordSelectors';
import {pageReceived} from '../../../sync/syncActions';
import {SiteSurveyScreen} from './SiteSurveyScreen';

function renderSurvey(listPhotos = () => []) {
  const lead = buildLead();
  const deal = buildDeal({lead});
  return renderWithProviders(SiteSurveyScreen, {
    params: {dealId: deal.id},
    records: {leads: [lead], deals: [deal], sitePhotos: listPhotos(deal)},
    isOffline: true,
  });
}

async function removeDeal(store) {
  const [{id}] = selectRecords(store.getState(), 'deals');
  await act(() => store.dispatch(pageReceived({changes: {}, removals: [{type: 'deals', id}]})));
}

test('queues the answers of a new survey with a null precondition', async () => {
  const {store} = await renderSurvey();

  await fireEventAsync.press(screen.getByRole('radio', {name: 'Three phase'}));
  await fireEventAsync.press(screen.getByRole('button', {name: 'Save survey'}));

  await waitFor(() => expect(selectOutboxEntries(store.getState())).toHaveLength(1));
  const [{fields, baseUpdatedAt}] = selectOutboxEntries(store.getState());
  expect({fields, baseUpdatedAt}).toEqual({fields: {phaseCount: 3}, baseUpdatedAt: null});
});

test('deletes an uploaded photo offline after a confirmation', async () => {
  const photoId = randomUUID();
  const {store} = await renderSurvey(({id, createdAt}) => [
    {id: photoId, dealId: id, label: 'meter', path: '/media/meter.jpg', createdAt},
  ]);

  await fireEventAsync.press(screen.getByRole('button', {name: 'Delete meter photo'}));
  await fireEventAsync.press(await screen.findByRole('button', {name: 'Delete photo'}));

  await waitFor(() =>
    expect(selectOutboxEntries(store.getState())).toMatchObject([
      {operation: 'deleteSitePhoto', recordId: photoId},
    ]),
  );
});

test('queues notes that were typed before the deal left the device', async () => {
  const {store} = await renderSurvey();
  await fireEventAsync.changeText(screen.getByLabelText('Notes'), 'Asbestos eaves');
  await removeDeal(store);

  await fireEventAsync.press(screen.getByRole('button', {name: 'Save survey'}));

  await waitFor(() =>
    expect(selectOutboxEntries(store.getState())).toMatchObject([
      {fields: {notes: 'Asbestos eaves'}},
    ]),
  );
});

test('closes an unedited survey when the deal leaves the device', async () => {
  const {store} = await renderSurvey();

  await removeDeal(store);

  expect(screen.getByText('Record not available')).toBeOnTheScreen();
});
