import {differenceInHours, parseISO} from 'date-fns';
import {ENQUIRY_KIND_LABELS} from './enquiries.js';
import {splitFullName} from './leads.js';

const RESPONSE_TARGET_HOURS = 24;

export const ENQUIRY_STATUS_LABELS = {open: 'Open', converted: 'Converted', closed: 'Closed'};

/** Returns whether an enquiry that arrived at `createdAt` has waited a day or more. */
export function isResponseOverdue(createdAt, now) {
  return differenceInHours(now, parseISO(createdAt)) >= RESPONSE_TARGET_HOURS;
}

function buildLeadNotes({kind, reference, productName, quantity, message}) {
  const summaryLines = [
    `${ENQUIRY_KIND_LABELS[kind]} ${reference}`,
    productName && `Product: ${productName}`,
    quantity && `Quantity: ${quantity}`,
  ];
  return [summaryLines.filter(Boolean).join('\n'), message].filter(Boolean).join('\n\n');
}

/** Returns the fields of the lead that `enquiry` becomes. */
export function buildLeadFromEnquiry(enquiry) {
  const {name, phone, email, postcode, kind} = enquiry;
  return {
    ...splitFullName(name),
    phone,
    email,
    postcode,
    source: kind,
    notes: buildLeadNotes(enquiry),
  };
}
