export const DEMO_PASSWORD = 'sunward-demo';

export const DEMO_LOGINS = {
  rep: {email: 'mia@example.com', description: 'Rep'},
  newRep: {email: 'noah@example.com', description: 'Rep with no data'},
  partner: {email: 'grace@example.com', description: 'Partner'},
  manager: {email: 'daniel@example.com', description: 'Manager, administrator'},
  inactive: {email: 'oliver@example.com', description: 'Inactive account'},
};
