import {waitFor} from '@testing-library/react-native';
import {renderApp} from '../../../test/renderApp';
import {selectStoredValue} from '../../sync/storedValues';

test("stores a member's products before they open the catalog", async () => {
  const routes = {'GET /products': {items: [{id: 'halo', name: 'Halo 440'}], nextCursor: null}};

  const {store} = await renderApp({routes});

  await waitFor(() =>
    expect(selectStoredValue(store.getState(), 'device', 'products')?.data).toEqual([
      {id: 'halo', name: 'Halo 440'},
    ]),
  );
});
