export const FIRST_NAMES = (
  'Aaliyah Amir Angus Bianca Callum Chloe Darius Declan Eleni Farah Gemma Hamish Harper Imogen ' +
  'Isaac Jasmine Kai Keira Lachlan Leila Linh Marcus Matilda Mei Nadia Omar Patrick Rania Ravi ' +
  'Renée Ruby Stefan Talia Tane Vikram Willow Xavier Yasmin Zoë'
).split(' ');

export const LAST_NAMES = (
  'Abbott Alvarez Banerjee Brennan Castellano Dawson Delaney Eriksen Fitzgerald Gallagher Haddad ' +
  'Hargreaves Ibrahim Jovanović Kaur Kowalski Lindqvist MacLeod Mahoney Müller Nakamura Novak ' +
  'Papadakis Petrov Quinlan Rahman Rossi Santos Sinclair Sutherland Tanaka Thornton Tran Underwood ' +
  'Vella Walsh Wong Yilmaz Young Zammit Zhou'
).split(' ');

export const BUSINESS_TYPES = [
  'Joinery',
  'Orchards',
  'Dental',
  'Smash Repairs',
  'Vet Clinic',
  'Cold Storage',
  'Nursery',
  'Early Learning',
];

export const STREETS = [
  'Banksia Street',
  'Wattle Road',
  'Kurrajong Avenue',
  'Ironbark Drive',
  'Railway Parade',
  'Jacaranda Close',
  'Waratah Crescent',
];

export const SUBURBS = [
  {name: 'Berry', postcode: '2535'},
  {name: 'Bowral', postcode: '2576'},
  {name: 'Camden', postcode: '2570'},
  {name: 'Kiama', postcode: '2533'},
  {name: 'Nowra', postcode: '2541'},
  {name: 'Picton', postcode: '2571'},
  {name: 'Thirroul', postcode: '2515'},
];

export const HOME_SIZES_KW = [5, 6.6, 6.6, 6.6, 8, 10, 10, 13.2];
export const BUSINESS_SIZES_KW = [15, 20, 25, 30];

export const LEAD_NOTES = [
  '',
  '',
  'Quarterly bill is about $780. Works from home three days a week.',
  'Two-storey tile roof. Some afternoon shade from a gum on the west side.',
  'Buying an electric car this year and wants a charger included.',
  'Referred by a neighbour. Prefers a text before we call.',
  'Has a 1.5 kW system from 2011 with a failed inverter.',
];

export const FIRST_CONTACTS = [
  {type: 'call', text: 'Talked through the last two power bills. Keen to see numbers.'},
  {type: 'call', text: 'No answer. Left a message and sent a text.'},
  {type: 'email', text: 'Sent the panel brochure and a guide to the rebate.'},
  {type: 'call', text: 'Comparing three installers. Warranty matters most.'},
];

export const QUALIFYING_CONTACTS = [
  {type: 'meeting', text: 'Owns the property. North-facing roof with room for 24 panels.'},
  {type: 'call', text: 'Budget confirmed. Wants it installed before the next bill.'},
  {type: 'meeting', text: 'Checked the switchboard: single phase, no upgrade needed.'},
];

export const DISQUALIFYING_NOTES = [
  'Renting, and the landlord is not interested.',
  'Roof is shaded for most of the day.',
  'Selling the house within the year.',
];

export const ACTIVITY_BY_STAGE = {
  site_survey: {type: 'meeting', text: 'Measured the roof and photographed the switchboard.'},
  proposal: {type: 'email', text: 'Sent the proposal with two inverter options.'},
  negotiation: {type: 'call', text: 'Asked about finance and a sharper price on the inverter.'},
  won: {type: 'note', text: 'Contract signed and deposit paid.'},
};

export const LOST_REASONS = [
  'Price',
  'Chose another installer',
  'Finance declined',
  'Roof needs replacing first',
  'Postponed',
];
