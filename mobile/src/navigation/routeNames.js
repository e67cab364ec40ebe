/** Every route's name. A comment gives the params that other features may pass. */
export const ROUTES = {
  tabs: 'Tabs',
  dashboard: 'Dashboard',
  leads: 'Leads', // {quickFilter: 'newToday' | 'dueToday' | 'overdue' | 'today', openedAt}
  deals: 'Deals', // {quickFilter: 'open' | 'wonThisMonth', openedAt}
  catalog: 'Catalog',
  more: 'More',
  storeTab: 'StoreTab',
  resourcesTab: 'ResourcesTab',

  signIn: 'SignIn',
  setPassword: 'SetPassword', // {email?}
  pendingChanges: 'PendingChanges',
  conflict: 'Conflict', // {entryId}
  search: 'Search',

  leadDetail: 'LeadDetail', // {leadId}
  leadForm: 'LeadForm', // {leadId?}
  cardScan: 'CardScan',
  cardReview: 'CardReview',

  dealDetail: 'DealDetail', // {dealId}
  dealForm: 'DealForm', // {dealId} to edit, {leadId} to convert
  enquiries: 'Enquiries',
  enquiryDetail: 'EnquiryDetail', // {enquiryId}
  reports: 'Reports',

  productDetail: 'ProductDetail', // {productId}
  videoPlayer: 'VideoPlayer', // {title, url}
  enquiryForm: 'EnquiryForm', // {kind, productId?, message?}, or {requestId} to correct
  enquiryConfirmation: 'EnquiryConfirmation', // {requestId}
  myRequests: 'MyRequests',
  store: 'Store',
  resources: 'Resources',
  resourceViewer: 'ResourceViewer', // {resource}

  notifications: 'Notifications',
  alertRecord: 'AlertRecord', // {recordType, recordId}
  settings: 'Settings',
  changePassword: 'ChangePassword',

  administration: 'Administration',
  people: 'People',
  personDetail: 'PersonDetail',
  personForm: 'PersonForm',
  catalogAdministration: 'CatalogAdministration',
  productForm: 'ProductForm',
  resourceAdministration: 'ResourceAdministration',
  resourceForm: 'ResourceForm',
  organizationForm: 'OrganizationForm',
  solarSettings: 'SolarSettings',
  importExport: 'ImportExport',
  leadImport: 'LeadImport',
  recentlyDeleted: 'RecentlyDeleted',

  savingsEstimate: 'SavingsEstimate', // {leadId?, dealId?}
  siteSurvey: 'SiteSurvey', // {dealId}
  sitePhotoCapture: 'SitePhotoCapture',
  proposal: 'Proposal', // {dealId}
  proposalPreview: 'ProposalPreview',
};
