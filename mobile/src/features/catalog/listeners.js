import {refreshSolarSettings} from '../estimate/solarSettings';
import {refreshOrganization, selectOrganization} from '../organization/organization';
import {isProductsLoadedAction} from './api';

export const catalogListeners = [
  {
    // A first launch on weak signal misses the settings behind the Store tab and the estimate, and
    // no network change follows. Loaded products show that the server is reachable.
    predicate: (action, state) =>
      isProductsLoadedAction(action) && selectOrganization(state).region === undefined,
    effect: (_action, {dispatch}) =>
      Promise.allSettled([dispatch(refreshOrganization()), dispatch(refreshSolarSettings())]),
  },
];
