export const ROLE_LABELS = {rep: 'Sales rep', partner: 'Partner', manager: 'Manager'};

export const LEAD_SOURCE_LABELS = {
  manual: 'Manual',
  card_scan: 'Card scan',
  enquiry: 'Enquiry',
  quote: 'Quote',
  import: 'Import',
};

export const LEAD_STATUS_LABELS = {
  new: 'New',
  contacted: 'Contacted',
  qualified: 'Qualified',
  unqualified: 'Unqualified',
  converted: 'Converted',
};

export const DEAL_STAGE_LABELS = {
  prospect: 'Prospect',
  site_survey: 'Site survey',
  proposal: 'Proposal',
  negotiation: 'Negotiation',
  won: 'Won',
  lost: 'Lost',
};

export const ACTIVITY_TYPE_LABELS = {
  call: 'Call',
  email: 'Email',
  meeting: 'Meeting',
  note: 'Note',
};
