import {findCompany} from './findCompany.js';
import {findEmail} from './findEmail.js';
import {findName} from './findName.js';
import {findPhone} from './findPhone.js';
import {groupIntoRows} from './layout.js';

function getConfidence(field) {
  return Math.round((field?.confidence ?? 0) * 100) / 100;
}

/**
 * Returns the ScanResult for the recognised `lines`. A field that the card lacks is null, with
 * confidence 0. `regions` lists the regions in which to read a national phone number, in order.
 */
export function extractFields(lines, regions) {
  const orderedLines = groupIntoRows(lines).flat();
  const email = findEmail(orderedLines);
  const phone = findPhone(orderedLines, regions);
  const name = findName(orderedLines, email?.value);
  const company = findCompany(orderedLines, {email: email?.value, nameLine: name?.line});
  return {
    name: name?.value ?? null,
    company: company?.value ?? null,
    phone: phone?.value ?? null,
    email: email?.value ?? null,
    confidence: {
      name: getConfidence(name),
      company: getConfidence(company),
      phone: getConfidence(phone),
      email: getConfidence(email),
    },
    rawText: orderedLines.map(line => line.text).join('\n'),
  };
}
