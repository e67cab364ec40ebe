import {refreshSolarSettings} from '../estimate/solarSettings';
import {refreshOrganization, selectIsOrganizationLoaded} from '../organization/organization';
import {isProductsLoadedAction} from './api';

export const catalogListeners = [
  {
    // A first launch on weak signal misses the settings of the store and the estimate, and
    // no network change follows. Loaded products show that the server is reachable.
    predicate: (action, state) =>
      isProductsLoadedAction(action) && !selectIsOrganizationLoaded(state),
    effect: (_action, {dispatch}) =>
      Promise.allSettled([dispatch(refreshOrganization()), dispatch(refreshSolarSettings())]),
  },
];
