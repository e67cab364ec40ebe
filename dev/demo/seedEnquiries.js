import {ENQUIRY_DEFAULTS, getLeadName} from '@sunward/domain';
import {subMinutes} from 'date-fns';
import {Enquiry, Lead, Product} from '../../server/src/models/index.js';
import {createReference} from '../../server/src/services/enquiryReferences.js';

const MINUTES_PER_HOUR = 60;
const CONVERTED_COUNT = 6;

const DEMO_ENQUIRIES = [
  {
    ageHours: 0.2,
    kind: 'quote',
    name: 'Hannah Brooks',
    phone: '+61491579212',
    email: 'hannah.brooks@example.com',
    category: 'Batteries',
    quantity: 2,
    postcode: '2480',
    message: 'We have 10 kW on the shed and lose power in most storms. Can two run the bore pump?',
  },
  {
    ageHours: 3,
    kind: 'enquiry',
    name: 'Leo Tanaka',
    email: 'leo.tanaka@example.com',
    category: 'EV chargers',
    message: 'Our car arrives next month. Can this charge it from spare solar only?',
  },
  {
    ageHours: 52,
    kind: 'quote',
    name: 'Fatima Rahman',
    phone: '+61491579455',
    category: 'Panels',
    quantity: 24,
    postcode: '2150',
    message: 'Childcare centre with a flat metal roof. We would like it done over the holidays.',
  },
  {
    ageHours: 120,
    kind: 'enquiry',
    status: 'closed',
    name: 'Colin Webb',
    email: 'colin.webb@example.com',
    message: 'Do you repair solar pool heaters?',
  },
];

function pickContact(lead) {
  return {name: getLeadName(lead), phone: lead.phone, email: lead.email};
}

/** Inserts a waiting queue, with one contact who is already a lead, and the enquiries of leads. */
export async function seedEnquiries({now}) {
  const products = await Product.findAll({order: ['name'], raw: true});
  const existingLead = await Lead.findOne({
    where: {firstName: 'Tom', lastName: 'Whelan'},
    raw: true,
  });
  const convertedLeads = await Lead.findAll({
    where: {source: 'enquiry'},
    order: [['createdAt', 'DESC']],
    limit: CONVERTED_COUNT,
    raw: true,
  });
  const repeatEnquiry = {
    ...pickContact(existingLead),
    ageHours: 7,
    kind: 'enquiry',
    category: 'Inverters',
    message: 'Would this one also suit the second shed?',
  };

  const unconvertedRows = [...DEMO_ENQUIRIES, repeatEnquiry].map(
    ({ageHours, category, status = 'open', ...fields}) => {
      const product = products.find(candidate => candidate.category === category);
      return {
        ...fields,
        status,
        productId: product?.id ?? null,
        productName: product?.name ?? null,
        createdAt: subMinutes(now, ageHours * MINUTES_PER_HOUR),
      };
    },
  );
  const convertedRows = convertedLeads.map(lead => ({
    ...pickContact(lead),
    kind: 'enquiry',
    status: 'converted',
    leadId: lead.id,
    postcode: lead.postcode,
    message: 'Could someone call me about solar for our place?',
    createdAt: subMinutes(lead.createdAt, MINUTES_PER_HOUR),
  }));
  await Enquiry.bulkCreate(
    [...unconvertedRows, ...convertedRows].map(row => ({
      ...ENQUIRY_DEFAULTS,
      ...row,
      reference: createReference(),
    })),
  );
}
