import {ROUTES} from '../../navigation/routeNames';
import {ProposalPreviewScreen} from './screens/ProposalPreviewScreen';
import {ProposalScreen} from './screens/ProposalScreen';

export const proposalRoutes = [
  {name: ROUTES.proposal, component: ProposalScreen, access: 'member'},
  {name: ROUTES.proposalPreview, component: ProposalPreviewScreen, access: 'member'},
];
