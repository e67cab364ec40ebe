import {
  Activity,
  Deal,
  Lead,
  Notification,
  ProductPrice,
  Proposal,
  SitePhoto,
  SiteSurvey,
  StageChange,
  User,
} from '../../models/index.js';

/**
 * Every type that GET /sync delivers, by its key in `changes`.
 * - `visibility`: 'owner' (its owner and the team's managers), 'user' (its `userId`), 'team', or
 *   'organization' (everyone signed in; written through `runSharedWrite`).
 * - `parentTypes`: the types whose owner, deletion and restoration its rows follow, through a
 *   `leadId` or `dealId` attribute.
 * - `attributes`: the attributes sent, where they are fewer than the model's public ones.
 */
export const SYNCED_TYPES = {
  leads: {model: Lead, visibility: 'owner'},
  deals: {model: Deal, visibility: 'owner'},
  activities: {model: Activity, visibility: 'owner', parentTypes: ['leads', 'deals']},
  stageChanges: {model: StageChange, visibility: 'owner', parentTypes: ['deals']},
  siteSurveys: {model: SiteSurvey, visibility: 'owner', parentTypes: ['deals']},
  sitePhotos: {model: SitePhoto, visibility: 'owner', parentTypes: ['deals']},
  proposals: {model: Proposal, visibility: 'owner', parentTypes: ['deals']},
  productPrices: {model: ProductPrice, visibility: 'organization'},
  notifications: {model: Notification, visibility: 'user'},
  users: {model: User, visibility: 'team', attributes: ['id', 'name', 'role', 'active', 'teamId']},
};
