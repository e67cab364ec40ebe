/** The invented details on each sample card. The phone numbers are reserved for fiction. */
export const SAMPLE_CARDS = [
  {
    fileName: 'tom-whelan.jpg',
    name: 'Tom Whelan',
    jobTitle: 'Owner and Farm Manager',
    company: 'Whelan Dairy',
    phone: '0491 570 156',
    email: 'tom@example.com',
    address: '214 Ridge Road, Berry NSW 2535',
  },
  {
    fileName: 'anika-desai.jpg',
    name: 'Anika Desai',
    jobTitle: 'Facilities Director',
    company: 'Harbourline Cold Storage',
    phone: '0491 570 313',
    email: 'anika.desai@example.org',
    address: '8 Wharf Street, Newcastle NSW 2300',
  },
  {
    fileName: 'marco-bellini.jpg',
    name: 'Marco Bellini',
    jobTitle: 'Head Winemaker',
    company: 'Stonefield Estate Wines',
    phone: '0491 570 737',
    email: 'marco@example.net',
    address: '52 Vine Lane, Mudgee NSW 2850',
  },
  {
    fileName: 'grace-okafor.jpg',
    name: 'Grace Okafor',
    jobTitle: 'Operations Manager',
    company: 'Redgum Joinery Pty Ltd',
    phone: '0491 571 266',
    email: 'g.okafor@example.com',
    address: 'Unit 4, 19 Mill Road, Orange NSW 2800',
  },
];
