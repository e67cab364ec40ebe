import {ROUTES} from '../../navigation/routeNames';
import {AdministrationScreen} from './screens/AdministrationScreen';
import {OrganizationEditorScreen} from './screens/OrganizationEditorScreen';
import {PeopleScreen} from './screens/PeopleScreen';
import {PersonDetailScreen} from './screens/PersonDetailScreen';
import {PersonEditorScreen} from './screens/PersonEditorScreen';
import {ProductAdministrationScreen} from './screens/ProductAdministrationScreen';
import {ProductEditorScreen} from './screens/ProductEditorScreen';
import {ResourceAdministrationScreen} from './screens/ResourceAdministrationScreen';
import {ResourceEditorScreen} from './screens/ResourceEditorScreen';

export const administrationRoutes = [
  {name: ROUTES.administration, component: AdministrationScreen, access: 'member'},
  {name: ROUTES.people, component: PeopleScreen, access: 'member'},
  {name: ROUTES.personDetail, component: PersonDetailScreen, access: 'member'},
  {name: ROUTES.personForm, component: PersonEditorScreen, access: 'member'},
  {name: ROUTES.organizationForm, component: OrganizationEditorScreen, access: 'member'},
  {name: ROUTES.catalogAdministration, component: ProductAdministrationScreen, access: 'member'},
  {name: ROUTES.productForm, component: ProductEditorScreen, access: 'member'},
  {name: ROUTES.resourceAdministration, component: ResourceAdministrationScreen, access: 'member'},
  {name: ROUTES.resourceForm, component: ResourceEditorScreen, access: 'member'},
];
